import AsyncStorage from '@react-native-async-storage/async-storage';
import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { Disk } from './device-store';

const isText = (key: string) => key.includes('/text/');
const isOther = (key: string) => !isText(key);

/**
 * On the web AsyncStorage is localStorage, which a browser reads whole, and blocks on, before the
 * first value. The texts are most of the bytes and none is needed to start, so IndexedDB has them.
 */
export const disk: Disk = {
  getAllKeys: async () => (await Promise.all([keys<string>(), AsyncStorage.getAllKeys()])).flat(),

  async multiGet(wanted) {
    const textKeys = wanted.filter(isText);
    const texts = textKeys.length > 0 ? await getMany<string | undefined>(textKeys) : [];
    const others = await AsyncStorage.multiGet(wanted.filter(isOther));
    return others.concat(textKeys.map((key, index) => [key, texts[index] ?? null]));
  },

  async multiSet(records) {
    const texts = records.filter(([key]) => isText(key));
    await AsyncStorage.multiSet(records.filter(([key]) => isOther(key)));
    if (texts.length > 0) await setMany(texts.map(([key, value]) => [key, value]));
  },

  async multiRemove(unwanted) {
    await AsyncStorage.multiRemove(unwanted.filter(isOther));
    if (unwanted.some(isText)) await delMany(unwanted.filter(isText));
  },
};
