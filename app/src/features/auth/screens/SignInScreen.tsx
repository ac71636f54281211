import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { PlatformButtons } from '../components/PlatformButtons';
import { Welcome } from '../components/Welcome';

export function SignInScreen({ expired }: { expired: boolean }) {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return (
    <Screen plain header={<Welcome />}>
      {sent ? (
        <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
      ) : (
        <>
          {expired && <Banner message="Your session has ended. Sign in again to continue." />}
          <EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
          <PlatformButtons />
        </>
      )}
    </Screen>
  );
}
