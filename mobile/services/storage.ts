import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocks, type DeviceStorage } from '@sugarhouse/client/store/deviceStorage';

export const createStorage = (): DeviceStorage => ({
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  // getItem rejects on a failed read, where multiGet can report the value as missing.
  read: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  exclusive: createLocks(),
});
