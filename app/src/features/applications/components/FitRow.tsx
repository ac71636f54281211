import { fitSentence, fitTitle } from '@hjs/domain/format/job-fit';
import type { Fit } from '@hjs/domain/rules/job-fit';
import type { FitState } from '@hjs/domain/schemas/job-fit';
import { useNavigation } from '@react-navigation/native';

import type { WalletCredential } from '@/api/credentials';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/hooks/useToday';
import type { Tone } from '@/theme/tokens';

export const FIT_LOOKS: Record<FitState, { tone: Tone; icon: IconName }> = {
  held: { tone: 'green', icon: 'checkmark' },
  expiring: { tone: 'amber', icon: 'alarm' },
  expired: { tone: 'red', icon: 'alert-circle' },
  missing: { tone: 'gray', icon: 'add' },
};

interface FitRowProps {
  fit: Fit<WalletCredential>;
  weeks: number | null;
  /** Replaces what the wallet has to say. */
  subtitle?: string;
  /** Runs before Add or Renew opens its form. */
  onLeave?: () => void;
}

/** A certification that a job asks for, with the way to add or renew it. */
export function FitRow({ fit, weeks, subtitle, onLeave }: FitRowProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { name, state, credential } = fit;
  const action = credential ? 'Renew' : 'Add';
  const openForm = () => {
    onLeave?.();
    if (credential) navigation.navigate('RenewCredential', { id: credential.id });
    else navigation.navigate('AddCredential', { name });
  };
  return (
    <Row
      {...FIT_LOOKS[state]}
      title={fitTitle(fit)}
      subtitle={subtitle ?? fitSentence(fit, weeks, today)}
      trailing={
        state !== 'held' && (
          <Button
            label={action}
            aria-label={`${action} ${name}`}
            variant="secondary"
            size="small"
            onPress={openForm}
          />
        )
      }
    />
  );
}
