import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { wrapAtDots } from './wrap-at-dots';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface RowProps extends RowContentProps {
  /** A short value at the right, such as "1 active". */
  value?: string;
  /** Anything else at the right. A button may stand here only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A settings row: an icon tile, a title and, when it leads somewhere, a chevron. */
export function Row({ value, trailing, onPress, ...text }: RowProps) {
  const content = (
    <>
      <RowContent {...text} />
      {value ? (
        <Text variant="detail" color={colors.caption} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable feedback="dim" onPress={onPress} style={rowStyle}>
      {content}
      <Icon name="chevron-forward" size={18} color={colors.caption} />
    </Touchable>
  );
}

export function RowContent({ title, subtitle, icon, tone }: RowContentProps) {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color={colors.caption}>
            {wrapAtDots(subtitle)}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
});

export const rowStyle = styles.row;
