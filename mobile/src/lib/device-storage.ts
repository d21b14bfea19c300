import AsyncStorage from '@react-native-async-storage/async-storage';

/** A device whose storage is full or switched off remembers nothing, and the app still works online. */
export const deviceStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key).catch(() => null),
  setItem: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(key, value).catch(() => undefined),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key).catch(() => undefined),
};
