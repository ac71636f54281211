import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useAwaitedPath } from '@/routes/open-path';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { PlatformButtons } from '../components/PlatformButtons';
import { Welcome } from '../components/Welcome';
import { openPrivacyPage } from '../open-privacy-page';
import { usePendingCode } from '../pending-code';

export function SignInScreen({ expired }: { expired: boolean }) {
  const [email, setEmail] = useState('');
  const { pending, remember, forget } = usePendingCode();
  const isInvited = useAwaitedPath().startsWith('/invite/');
  return (
    <Screen plain header={<Welcome />}>
      {pending && (
        <CodeStep
          pending={pending}
          onSent={remember}
          onBack={() => {
            setEmail(pending.email);
            forget();
          }}
        />
      )}
      {pending === null && (
        <>
          {expired && <Banner message="Your session has ended. Sign in again to continue." />}
          {isInvited && (
            <Banner icon="chatbubbles" message="Your invite opens once you have signed in." />
          )}
          <EmailStep email={email} onSent={remember} />
          <PlatformButtons />
        </>
      )}
      <Button label="Privacy" variant="plain" size="small" onPress={openPrivacyPage} />
    </Screen>
  );
}
