import { View } from 'react-native';

import { colors } from '@/theme/tokens';

import { choose, isChosen, type Option, type Selection } from './choices';
import { Icon } from './Icon';
import { RowContent, rowStyle } from './Row';
import { Touchable } from './Touchable';

type OptionListProps<T> = Selection<T> & { label: string; options: readonly Option<T>[] };

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

/** Options as rows with a check mark, for labels too long or too many for chips. */
export function OptionList<T extends string | number>(props: OptionListProps<T>) {
  const role = props.multiple ? 'checkbox' : 'radio';
  return (
    <View role={props.multiple ? 'group' : 'radiogroup'} aria-label={props.label}>
      {props.options.map(({ value, label, detail }) => {
        const chosen = isChosen(props, value);
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={chosen}
            feedback="dim"
            onPress={() => choose(props, value)}
            style={rowStyle}
          >
            <RowContent title={label} subtitle={detail} />
            <Icon
              name={MARKS[role][chosen ? 'on' : 'off']}
              size={24}
              color={chosen ? colors.brand : colors.caption}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
