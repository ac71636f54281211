import { StyleSheet } from 'react-native';

import { colors, space } from '@/theme/tokens';

import { inputStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  /** The chosen value in words; empty when there is none. */
  text: string;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: FieldButtonProps) {
  return (
    <Touchable
      aria-label={text ? `${label}: ${text}` : label}
      feedback="dim"
      onPress={onPress}
      style={[inputStyles.box, styles.row, invalid && inputStyles.invalid]}
    >
      <Text color={text ? colors.text : colors.placeholder} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  text: { flex: 1, fontSize: 16 },
});
