import {
  CREDENTIAL_STATUS_TONES,
  credentialTitle,
  formatExpiry,
} from '@hjs/domain/format/credential';
import { joinWithDots } from '@hjs/domain/format/words';
import type { FitState } from '@hjs/domain/schemas/job-fit';

import type { WalletCredential } from '@/api/credentials';
import { ToggleRow, type ToggleRowProps } from '@/components/ui/ToggleRow';
import { useToday } from '@/hooks/useToday';

import { FIT_LOOKS } from './FitRow';

interface CredentialChoiceProps extends Pick<ToggleRowProps, 'value' | 'onChange' | 'disabled'> {
  credential: WalletCredential;
  /** Where the job asks for it. It can be valid, and still end before the job does. */
  state?: FitState;
}

export function CredentialChoice({ credential, state, ...toggle }: CredentialChoiceProps) {
  const expiry = formatExpiry(credential.expiresOn, useToday());
  const endsEarly = state === 'expiring' && credential.status === 'valid';
  return (
    <ToggleRow
      icon="ribbon"
      tone={state ? FIT_LOOKS[state].tone : CREDENTIAL_STATUS_TONES[credential.status]}
      title={credentialTitle(credential)}
      subtitle={joinWithDots([
        credential.maskedNumber,
        endsEarly ? `${expiry}, before the job ends` : expiry,
      ])}
      {...toggle}
    />
  );
}
