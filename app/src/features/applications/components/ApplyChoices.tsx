import { formatQualifications } from '@hjs/domain/format/application';
import {
  CREDENTIAL_STATUS_TONES,
  credentialTitle,
  formatExpiry,
} from '@hjs/domain/format/credential';
import { summarizeExperience } from '@hjs/domain/format/experience';
import { licenseWarnings } from '@hjs/domain/rules/apply-warnings';
import type { Job } from '@hjs/domain/schemas/job';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { useToday } from '@/hooks/useToday';
import { colors, space } from '@/theme/tokens';

import { changeDraft } from '../apply-store';
import type { ApplyOffer } from '../hooks/useApplyChoices';
import { HiddenNotice } from './HiddenNotice';
import { ResumeChoice } from './ResumeChoice';

interface ApplyChoicesProps {
  job: Job;
  offer: ApplyOffer;
  /** While the application is on its way, the switches must keep showing what it holds. */
  locked: boolean;
}

export function ApplyChoices({ job, offer, locked }: ApplyChoicesProps) {
  const profile = useProfile();
  const today = useToday();
  const { experiences, credentials, choices } = offer;
  const { includeExperience = false, includeResume = false, sharedCredentialIds } = choices;

  return (
    <>
      {licenseWarnings(job, profile, credentials, today).map((message) => (
        <Banner key={message} quiet tone="amber" message={message} />
      ))}
      <View style={styles.group}>
        <SectionLabel>Profile</SectionLabel>
        <Text variant="detail" color={colors.secondary}>
          {wrapAtDots(`${profile.displayName} · ${formatQualifications(profile)}`)}
        </Text>
        {experiences.length > 0 && (
          <ToggleRow
            icon="briefcase"
            title="Experience"
            subtitle={summarizeExperience(experiences, today)}
            value={includeExperience}
            disabled={locked}
            onChange={(on) => changeDraft({ includeExperience: on })}
          />
        )}
        {includeExperience && <HiddenNotice part="experience" />}
        <ResumeChoice on={includeResume} locked={locked} />
        {includeResume && <HiddenNotice part="resume" />}
      </View>
      <View style={styles.group}>
        <SectionLabel>Credentials</SectionLabel>
        {credentials.length === 0 && (
          <Text variant="detail" color={colors.secondary}>
            None saved. You can apply without any.
          </Text>
        )}
        {sharedCredentialIds.length > 0 && <HiddenNotice part="credentials" />}
        {credentials.map((credential) => (
          <ToggleRow
            key={credential.id}
            icon="ribbon"
            tone={CREDENTIAL_STATUS_TONES[credential.status]}
            title={credentialTitle(credential)}
            subtitle={[credential.maskedNumber, formatExpiry(credential.expiresOn, today)]
              .filter(Boolean)
              .join(' · ')}
            value={sharedCredentialIds.includes(credential.id)}
            disabled={locked}
            onChange={(on) => changeDraft({ credentials: { [credential.id]: on } })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs / 2 } });
