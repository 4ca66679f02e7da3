import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

/** The preview's phones share one origin, so each keeps its keys under its `frameName`. */
export function getFrameStorage(frameName: string): KeyValueStorage {
  if (frameName === '') return AsyncStorage;
  const prefix = `${frameName}/`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
