import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { useAwaitedPath } from '@/routes/open-path';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { PlatformButtons } from '../components/PlatformButtons';
import { Welcome } from '../components/Welcome';

export function SignInScreen({ expired }: { expired: boolean }) {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const isInvited = useAwaitedPath().startsWith('/invite/');
  return (
    <Screen plain header={<Welcome />}>
      {sent ? (
        <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
      ) : (
        <>
          {expired && <Banner message="Your session has ended. Sign in again to continue." />}
          {isInvited && (
            <Banner icon="chatbubbles" message="Your invite opens once you have signed in." />
          )}
          <EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
          <PlatformButtons />
        </>
      )}
    </Screen>
  );
}
