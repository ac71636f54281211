import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInvalidField } from '@/components/layout/errors-in-view';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radii, sizes, space } from '@/theme/tokens';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  const view = useInvalidField(Boolean(error));
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color={colors.danger}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color={colors.caption}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The gray box that every kind of input shares. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: space.lg,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  // Below 16, Safari zooms the page when the input takes focus.
  text: { fontSize: 16, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  focused: { borderColor: colors.brand, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({ field: { gap: 6 } });
