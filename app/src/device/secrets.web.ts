import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain. Its storage is private to this origin, which runs no other script. */
export const secrets = {
  get: (key: string) => AsyncStorage.getItem(`secret:${key}`),
  set: (key: string, value: string) => AsyncStorage.setItem(`secret:${key}`, value),
  remove: (key: string) => AsyncStorage.removeItem(`secret:${key}`),
};
