import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, space } from '@/theme/tokens';

import { inputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchBarProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Adds the round filter button, with the number of filters in force. */
  filters?: { count: number; onPress: () => void };
}

export function SearchBar({ label, filters, ...input }: SearchBarProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.row}>
      <View style={[inputStyles.box, styles.bar, focused && inputStyles.focused]}>
        <Icon name="search" />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
          {...input}
        />
        {input.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="quiet"
            onPress={() => input.onChangeText('')}
          />
        )}
      </View>
      {filters && (
        <IconButton
          icon="options"
          label="Filters"
          variant={filters.count > 0 ? 'solid' : 'tint'}
          {...filters}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.xs,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.target },
});
