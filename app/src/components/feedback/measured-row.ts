import type { View } from 'react-native';

/** What FlashList is given to measure a row by. */
export const measuredRow = (row: View) => row;
