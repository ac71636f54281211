import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A screen stays mounted behind others, so coming back to it would not refresh its query. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown) {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
