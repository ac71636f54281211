import { codeRequest, type SentCode } from '@hjs/domain/schemas/sign-in';

import { useRequestCode } from '@/api/auth';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { FormTextField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

interface EmailStepProps {
  email: string;
  onSent: (email: string, sent: SentCode) => void;
}

export function EmailStep({ email, onSent }: EmailStepProps) {
  const form = useZodForm(codeRequest, { email });
  const request = useRequestCode();
  const send = () => {
    if (request.isPending) return;
    void form.handleSubmit((values) =>
      request.mutate(values.email, { onSuccess: (sent) => onSent(values.email, sent) }),
    )();
  };

  return (
    <>
      <Text heading={2} variant="h3">
        Sign in or create an account
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <ErrorBanner error={request.error} />
      <Button label="Send code" size="large" loading={request.isPending} onPress={send} />
      <Text variant="detail" color={colors.caption} center>
        We send you a code, so there is no password. Your email is never shown to recruiters.
      </Text>
    </>
  );
}
