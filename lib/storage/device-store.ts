import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Every key starts with this. Format 2 only added to format 1, and so kept it. */
export const FORMAT_PREFIX = 'v1/';

export type Disk = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

export type StoredRecord = [key: string, value: string];

class DiskFullError extends Error {
  constructor(cause: unknown) {
    super('This device’s storage is full. Free some space, then try again.', { cause });
  }
}

/** One account's records. `makeRoom` gives up something that can be fetched again, if it can. */
export function openDeviceStore(disk: Disk, userId: string, makeRoom: () => Promise<boolean>) {
  const prefix = `${FORMAT_PREFIX}${userId}/`;
  const sizes = new Map<string, number>();
  let isClosed = false;

  const measure = ([key, value]: StoredRecord) =>
    sizes.set(key, prefix.length + key.length + value.length);

  async function keys(): Promise<string[]> {
    const all = await disk.getAllKeys();
    return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function read(wanted: string[]): Promise<StoredRecord[]> {
    const records: StoredRecord[] = [];
    if (wanted.length === 0) return records;
    for (const [key, value] of await disk.multiGet(wanted.map((key) => prefix + key))) {
      if (value !== null) records.push([key.slice(prefix.length), value]);
    }
    records.forEach(measure);
    return records;
  }

  async function writeIfRoom(records: StoredRecord[]): Promise<void> {
    if (isClosed) throw new Error('This account has signed out.');
    if (records.length === 0) return;
    try {
      await disk.multiSet(records.map(([key, value]) => [prefix + key, value]));
    } catch (error) {
      throw new DiskFullError(error);
    }
    records.forEach(measure);
  }

  async function write(records: StoredRecord[]): Promise<void> {
    try {
      await writeIfRoom(records);
    } catch (error) {
      if (!(error instanceof DiskFullError && (await makeRoom()))) throw error;
      await write(records);
    }
  }

  async function erase(unwanted: string[]): Promise<void> {
    if (unwanted.length > 0) await disk.multiRemove(unwanted.map((key) => prefix + key));
    unwanted.forEach((key) => sizes.delete(key));
  }

  return {
    keys,
    read,
    readOne: async (key: string) => (await read([key]))[0]?.[1] ?? null,
    write,
    writeIfRoom,
    remove: (unwanted: string[]) => erase(isClosed ? [] : unwanted),
    /** The size of each record that has been read or written. */
    sizes: sizes as ReadonlyMap<string, number>,
    isClosed: () => isClosed,
    /** Erases the records that are not to be kept. A late reply can store nothing afterwards. */
    async close(isKept: (key: string) => boolean): Promise<void> {
      isClosed = true;
      await erase((await keys()).filter((key) => !isKept(key)));
    },
  };
}

export type DeviceStore = ReturnType<typeof openDeviceStore>;
