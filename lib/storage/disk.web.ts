import AsyncStorage from '@react-native-async-storage/async-storage';
import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { Disk } from './device-store';

const isBulky = (key: string) => /\/(text|logs|headings)\//.test(key);
const isSmall = (key: string) => !isBulky(key);

/**
 * On the web AsyncStorage is localStorage, which a browser reads whole, and blocks on, before the
 * first value. So IndexedDB has the bulky records. Format 1 kept headings in localStorage, and
 * they are read from there until they are next written.
 */
export const disk: Disk = {
  getAllKeys: async () => (await Promise.all([keys<string>(), AsyncStorage.getAllKeys()])).flat(),

  async multiGet(wanted) {
    const bulkyKeys = wanted.filter(isBulky);
    const values = bulkyKeys.length > 0 ? await getMany<string | undefined>(bulkyKeys) : [];
    const bulky = new Map(bulkyKeys.map((key, index) => [key, values[index]]));
    return Promise.all(
      wanted.map(async (key) => [key, bulky.get(key) ?? (await AsyncStorage.getItem(key))]),
    );
  },

  async multiSet(records) {
    const bulky = records.filter(([key]) => isBulky(key));
    await AsyncStorage.multiSet(records.filter(([key]) => isSmall(key)));
    if (bulky.length === 0) return;
    await setMany(bulky.map(([key, value]) => [key, value]));
    await AsyncStorage.multiRemove(bulky.map(([key]) => key));
  },

  async multiRemove(unwanted) {
    await AsyncStorage.multiRemove(unwanted);
    if (unwanted.some(isBulky)) await delMany(unwanted.filter(isBulky));
  },
};
