import AsyncStorage from "@react-native-async-storage/async-storage";

/** The part of the device's storage that belongs to one account. */
export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  entriesUnder: (prefix: string) => Promise<[key: string, value: string][]>;
  /** Removes everything, and drops the writes of requests that are still under way. */
  wipe: () => Promise<void>;
}

export function openAccountStorage(accountId: string): AccountStorage {
  const root = `account/${accountId}/`;
  let isWiped = false;

  async function keysUnder(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(root + prefix));
  }

  return {
    getItem: (key) => AsyncStorage.getItem(root + key),
    removeItem: (key) => AsyncStorage.removeItem(root + key),
    async setItem(key, value) {
      if (!isWiped) await AsyncStorage.setItem(root + key, value);
    },
    async entriesUnder(prefix) {
      const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
      return pairs.flatMap(([key, value]) => (value ? [[key.slice(root.length), value]] : []));
    },
    async wipe() {
      isWiped = true;
      await AsyncStorage.multiRemove(await keysUnder(""));
    },
  };
}
