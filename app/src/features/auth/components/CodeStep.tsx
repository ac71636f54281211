import { LIMITS } from '@hjs/domain/limits';
import { CODE_DIGITS, type SentCode } from '@hjs/domain/schemas/sign-in';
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

import { forgetPendingCode, type PendingCode } from '../pending-code';

interface CodeStepProps {
  pending: PendingCode;
  onSent: (email: string, sent: SentCode) => void;
  onBack: () => void;
}

export function CodeStep({ pending: { email, digits, emailed }, onSent, onBack }: CodeStepProps) {
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const isDemo = useMeta().data?.sampleData;
  useHardwareBack(onBack);
  // Someone else's request may have sent a long code since, so one is always taken.
  const isLong = digits === CODE_DIGITS.long || code.length > CODE_DIGITS.short;
  const length = isLong ? CODE_DIGITS.long : CODE_DIGITS.short;

  const submit = () => {
    if (verify.isPending) return;
    setIncomplete(code.length < length);
    // Part of a code cannot be right, and would use up one of the few tries.
    if (code.length < length) return;
    // Signing in unmounts this step, after which `mutate` would run no callback.
    verify.mutateAsync({ email, code }).then(forgetPendingCode, () => undefined);
  };
  const edit = (text: string) => {
    // A pasted code often brings spaces with it.
    setCode(text.replace(/\D/g, '').slice(0, CODE_DIGITS.long));
    setIncomplete(false);
    if (verify.isError) verify.reset();
  };
  const onResent = (sent: SentCode) => {
    edit('');
    onSent(email, sent);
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
        label={digits === CODE_DIGITS.long ? `${digits}-digit code` : 'Six-digit code'}
        value={code}
        error={incomplete ? `Enter all ${isLong ? length : 'six'} digits.` : refusal}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={edit}
        onSubmitEditing={submit}
        style={[styles.code, !isLong && styles.short]}
      />
      {!emailed && (
        <Banner
          tone="amber"
          message="This address has had many codes today, so we sent no new one. The code in the latest email works again."
        />
      )}
      {resend.isSuccess && emailed && !refusal && (
        <Banner tone="green" message="We sent a new code. Use the one in the latest email." />
      )}
      <ErrorBanner error={resend.error} />
      <Button label="Sign in" size="large" loading={verify.isPending} onPress={submit} />
      <View style={styles.others}>
        <Button
          label="Resend code"
          variant="plain"
          size="small"
          loading={resend.isPending}
          onPress={() => resend.mutate(email, { onSuccess: onResent })}
        />
        <Button label="Change email" variant="plain" size="small" onPress={onBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs },
  code: { fontWeight: '600', textAlign: 'center' },
  short: { fontSize: 22, letterSpacing: 6 },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
