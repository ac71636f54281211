import AsyncStorage from '@react-native-async-storage/async-storage';

export const storedKeys = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
