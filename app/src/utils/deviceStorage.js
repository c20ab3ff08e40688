import AsyncStorage from '@react-native-async-storage/async-storage';
import { Problem } from './Problem';

const parseRow = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** JSON rows over AsyncStorage, or over anything with its interface. A damaged row reads as null. */
export const createStorage = (backend = AsyncStorage) => {
  const keysUnder = async (prefix) =>
    (await backend.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    keysUnder,

    read: async (key) => parseRow(await backend.getItem(key)),

    /** Every row whose key has the prefix, as `[rest of the key, value]`. */
    readUnder: async (prefix) => {
      const keys = await keysUnder(prefix);
      const rows = keys.length ? await backend.multiGet(keys) : [];
      // Another browser tab may have removed a row since the keys were listed.
      return rows
        .filter(([, text]) => text !== null)
        .map(([key, text]) => [key.slice(prefix.length), parseRow(text)]);
    },

    /** @throws {Problem} `device_storage_full` */
    write: async (rows) => {
      if (!rows.length) return;
      await backend
        .multiSet(rows.map(([key, value]) => [key, JSON.stringify(value)]))
        .catch((cause) => {
          throw new Problem('device_storage_full', { cause });
        });
    },

    remove: async (keys) => {
      if (keys.length) await backend.multiRemove(keys);
    },
  };
};
