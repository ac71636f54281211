import { useState } from 'react';

import { colors } from '@/theme/tokens';

import { Button } from './Button';
import { searchOptions, type Option, type Selection } from './choices';
import { OptionList } from './OptionList';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A list up to this long is quicker to read than to search. */
const SHORT_LIST = 8;

type PickerProps<T> = Selection<T> & {
  title: string;
  options: readonly Option<T>[];
  onClose: () => void;
};

/** Picks from a list in a sheet. One choice closes it; several are confirmed with Done. */
export function PickerSheet<T extends string | number>(props: PickerProps<T> & { open: boolean }) {
  return props.open ? <OpenPicker {...props} /> : null;
}

function OpenPicker<T extends string | number>(props: PickerProps<T>) {
  const { title, options, onClose } = props;
  const [search, setSearch] = useState('');
  const [draft, setDraft] = useState(props.multiple ? [...props.value] : []);
  const found = searchOptions(options, search);
  const long = options.length > SHORT_LIST;

  const selection: Selection<T> = props.multiple
    ? { multiple: true, value: draft, onChange: setDraft }
    : {
        value: props.value,
        onChange: (value: T) => {
          props.onChange(value);
          onClose();
        },
      };

  return (
    <Sheet
      open
      onClose={onClose}
      title={title}
      subtitle={props.multiple ? `${draft.length} selected` : undefined}
      tall={long}
      header={long && <SearchBar label="Search" value={search} onChangeText={setSearch} />}
      footer={
        props.multiple && (
          <Button
            label="Done"
            size="large"
            onPress={() => {
              props.onChange(draft);
              onClose();
            }}
          />
        )
      }
    >
      {found.length > 0 ? (
        <OptionList label={title} options={found} {...selection} />
      ) : (
        <Text color={colors.secondary}>Nothing matches. Try another word.</Text>
      )}
    </Sheet>
  );
}
