import type { KnownCredential } from '@hjs/domain/catalog/credentials';
import { suggestCredentials } from '@hjs/domain/catalog/find-credentials';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useProfile } from '@/api/profile';
import { FormTextField } from '@/components/form/fields';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/theme/tokens';

import type { CredentialForm } from '../hooks/useCredentialForm';

const MOST_SUGGESTIONS = 6;
const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** Free text, with the catalog's matches below it. Choosing one fills in what is known of it. */
export function NameField({ form }: { form: CredentialForm }) {
  const { profession } = useProfile();
  const name = useWatch({ control: form.control, name: 'name' });
  const [chosen, setChosen] = useState<Pick<KnownCredential, 'name' | 'issuer'>>({
    name,
    issuer: '',
  });
  const settled = name !== '' && name === chosen.name;
  const suggestions = settled ? [] : suggestCredentials(profession, name);

  const choose = (known: KnownCredential) => {
    form.setValue('name', known.name, AS_TYPED);
    form.setValue('kind', known.kind, AS_TYPED);
    // An issuer that the user typed stays.
    const issuer = form.getValues('issuer');
    if (!issuer || issuer === chosen.issuer) form.setValue('issuer', known.issuer, AS_TYPED);
    setChosen(known);
    Keyboard.dismiss();
  };

  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Choose below, or type any name"
        autoCorrect={false}
        autoComplete="off"
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label="Suggestions" style={styles.chips}>
          {suggestions.slice(0, MOST_SUGGESTIONS).map((known) => (
            <Chip key={known.name} label={known.name} onPress={() => choose(known)} />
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
