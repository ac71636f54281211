import { getRandomBytes } from 'expo-crypto';

/** 128 random bits in the shape of a UUID. Browsers offer `randomUUID` only over HTTPS. */
export const randomId = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
