import { LIMITS } from '@hjs/domain/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequestCode, useVerifyCode } from '@/api/auth';
import { errorMessage } from '@/api/errors';
import { useMeta } from '@/api/meta';
import { Banner } from '@/components/feedback/Banner';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useHardwareBack } from '@/device/hardware-back';
import { colors, space } from '@/theme/tokens';

const CODE_LENGTH = 6;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const [code, setCode] = useState('');
  const [tooShort, setTooShort] = useState(false);
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const isDemo = useMeta().data?.sampleData;
  useHardwareBack(onBack);

  const submit = () => {
    if (verify.isPending) return;
    setTooShort(code.length < CODE_LENGTH);
    // A short code cannot be right, and would use up one of the few tries.
    if (code.length === CODE_LENGTH) verify.mutate({ email, code });
  };
  const edit = (text: string) => {
    // A pasted code often brings spaces with it.
    setCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH));
    setTooShort(false);
    if (verify.isError) verify.reset();
  };
  const refusal = verify.error ? errorMessage(verify.error) : undefined;

  return (
    <>
      <View style={styles.intro}>
        <Text heading={2} variant="h3">
          {isDemo ? 'Check the terminal' : 'Check your email'}
        </Text>
        <Text color={colors.secondary}>
          {isDemo ? 'The demo printed a code there for' : 'We sent a code to'}{' '}
          <Text weight="600">{email}</Text>. It works for {LIMITS.codeMinutes} minutes.
        </Text>
      </View>
      <TextField
        label="Six-digit code"
        value={code}
        error={tooShort ? 'Enter all six digits.' : refusal}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={edit}
        onSubmitEditing={submit}
        style={styles.code}
      />
      {resend.isSuccess && !refusal && (
        <Banner tone="green" message="We sent a new code. The earlier one no longer works." />
      )}
      <ErrorBanner error={resend.error} />
      <Button label="Sign in" size="large" loading={verify.isPending} onPress={submit} />
      <View style={styles.others}>
        <Button
          label="Resend code"
          variant="plain"
          size="small"
          loading={resend.isPending}
          onPress={() => resend.mutate(email, { onSuccess: () => edit('') })}
        />
        <Button label="Change email" variant="plain" size="small" onPress={onBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs },
  code: { fontSize: 22, fontWeight: '600', letterSpacing: 6, textAlign: 'center' },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
