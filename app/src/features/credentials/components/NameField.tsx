import type { KnownCredential } from '@hjs/domain/catalog/credentials';
import { knownCredential, suggestCredentials } from '@hjs/domain/catalog/find-credentials';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useCredentials } from '@/api/credentials';
import { useProfile } from '@/api/profile';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/theme/tokens';

import type { CredentialForm } from '../hooks/useCredentialForm';

const MOST_SUGGESTIONS = 6;

type Filled = Partial<Record<'kind' | 'issuer', string>>;

/** Free text, with the catalog's matches below it. A known name fills in its kind and issuer. */
export function NameField({ form, isNew }: { form: CredentialForm; isNew: boolean }) {
  const { profession } = useProfile();
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const { value: name, onChange, ref } = field;
  const [suggesting, setSuggesting] = useState(name === '');
  const [filled, setFilled] = useState<Filled>(() => (isNew ? knownCredential(name) : null) ?? {});
  const held = useCredentials().data ?? [];
  // A license can be held once per state, so it is offered again.
  const isHeld = (known: KnownCredential) =>
    known.kind === 'certification' && held.some((one) => one.name === known.name);
  const suggestions = (suggesting ? suggestCredentials(profession, name) : []).filter(
    (known) => name !== '' || !isHeld(known),
  );

  // What a name filled in goes with that name. What the user entered stays.
  const enter = (text: string) => {
    const known = knownCredential(text);
    const nowFilled: Filled = {};
    for (const part of ['kind', 'issuer'] as const) {
      const value = form.getValues(part);
      if (value && value !== filled[part]) continue;
      nowFilled[part] = known?.[part];
      form.setValue(part, known?.[part] ?? '', { shouldDirty: true });
    }
    setFilled(nowFilled);
    onChange(text);
    setSuggesting(true);
  };
  const choose = (suggestion: string) => {
    enter(suggestion);
    setSuggesting(false);
    Keyboard.dismiss();
  };

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Name"
        placeholder="Choose below, or type any name"
        autoCorrect={false}
        autoComplete="off"
        value={name}
        error={fieldState.error?.message}
        onChangeText={enter}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label="Suggestions" style={styles.chips}>
          {suggestions.slice(0, MOST_SUGGESTIONS).map((known) => (
            <Chip key={known.name} label={known.name} onPress={() => choose(known.name)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
