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

/** Free text, with the catalog's matches below it. A known name fills in its kind and issuer. */
export function NameField({ form }: { form: CredentialForm }) {
  const { profession } = useProfile();
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const { value: name, onChange, ref } = field;
  const [suggesting, setSuggesting] = useState(name === '');
  const [filledIssuer, setFilledIssuer] = useState('');
  const held = useCredentials().data ?? [];
  // A license can be held once per state, so it is offered again.
  const isHeld = (known: KnownCredential) =>
    known.kind === 'certification' && held.some((one) => one.name === known.name);
  const suggestions = (suggesting ? suggestCredentials(profession, name) : []).filter(
    (known) => name !== '' || !isHeld(known),
  );

  const enter = (text: string) => {
    onChange(text);
    setSuggesting(true);
    const known = knownCredential(text);
    if (!known) return;
    form.setValue('kind', known.kind, { shouldDirty: true });
    // An issuer that the user typed stays.
    const issuer = form.getValues('issuer');
    if (issuer && issuer !== filledIssuer) return;
    form.setValue('issuer', known.issuer, { shouldDirty: true });
    setFilledIssuer(known.issuer);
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
