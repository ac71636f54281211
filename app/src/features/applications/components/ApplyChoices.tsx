import { jobTypeLabel } from '@hjs/domain/catalog/work';
import { formatQualifications, formatRecruiter } from '@hjs/domain/format/application';
import { formatNearDate } from '@hjs/domain/format/dates';
import { summarizeExperience } from '@hjs/domain/format/experience';
import { formatPay, formatShifts } from '@hjs/domain/format/job';
import { licenseWarnings, switchedOffWarning } from '@hjs/domain/rules/apply-warnings';
import { certificationFit } from '@hjs/domain/rules/job-fit';
import type { JobSummary } from '@hjs/domain/schemas/job';
import { StyleSheet, View } from 'react-native';

import { useLookAlikeApplications } from '@/api/apply';
import type { WalletCredential } from '@/api/credentials';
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
import { useLeaveSheet } from '../hooks/useSheetRoute';
import { CredentialChoice } from './CredentialChoice';
import { FitRow } from './FitRow';
import { HiddenNotice } from './HiddenNotice';
import { NoteChoice } from './NoteChoice';
import { Recipient } from './Recipient';
import { ResumeChoice } from './ResumeChoice';

interface ApplyChoicesProps {
  job: JobSummary;
  offer: ApplyOffer;
  /** While the application is on its way, the switches must keep showing what it holds. */
  locked: boolean;
}

export function ApplyChoices({ job, offer, locked }: ApplyChoicesProps) {
  const profile = useProfile();
  const today = useToday();
  const leaveSheet = useLeaveSheet();
  const { experiences, credentials, choices } = offer;
  const { includeExperience = false, includeResume = false, sharedCredentialIds } = choices;

  const fits = certificationFit(job, credentials, today);
  // One card can answer two, as "BLS/ACLS" does.
  const asked = [...new Set(fits.flatMap(({ credential }) => credential ?? []))];
  const missing = fits.filter(({ need, state }) => need === 'required' && state === 'missing');
  const isAsking = asked.length + missing.length > 0;
  const switchedOff = switchedOffWarning(job, fits, choices);
  const terms = [
    formatPay(job),
    formatShifts(job.shifts) ?? 'Shift not stated',
    jobTypeLabel(job.jobType),
  ];

  const switchFor = (credential: WalletCredential) => (
    <CredentialChoice
      key={credential.id}
      credential={credential}
      state={fits.find((fit) => fit.credential === credential)?.state}
      value={sharedCredentialIds.includes(credential.id)}
      disabled={locked}
      onChange={(on) => changeDraft(job.id, { credentials: { [credential.id]: on } })}
    />
  );

  return (
    <>
      <Text variant="strong" color={colors.brandDeep}>
        {wrapAtDots(terms.join(' · '))}
      </Text>
      <Recipient lead="Goes to" recruiter={job.recruiter} />
      <LookAlikeNotice jobId={job.id} />
      {licenseWarnings(job, profile, credentials, today).map((message) => (
        <Banner key={message} quiet tone="amber" message={message} />
      ))}
      {sharedCredentialIds.length > 0 && <HiddenNotice part="credentials" />}
      {isAsking && (
        <View style={styles.group}>
          <SectionLabel>Asked for</SectionLabel>
          {asked.map(switchFor)}
          {missing.map((fit) => (
            <FitRow
              key={fit.name}
              fit={fit}
              weeks={job.weeks}
              subtitle="Not in your wallet. You can still apply"
              onLeave={leaveSheet}
            />
          ))}
        </View>
      )}
      {switchedOff !== null && <Banner quiet tone="amber" message={switchedOff} />}
      <View style={styles.group}>
        <SectionLabel>{isAsking ? 'Also sent' : 'What is sent'}</SectionLabel>
        <Text variant="detail" color={colors.secondary}>
          {wrapAtDots(`${profile.displayName} · ${formatQualifications(profile)}`)}
        </Text>
        {credentials.filter((one) => !asked.includes(one)).map(switchFor)}
        {experiences.length > 0 && (
          <ToggleRow
            icon="briefcase"
            title="Experience"
            subtitle={summarizeExperience(experiences, today)}
            value={includeExperience}
            disabled={locked}
            onChange={(on) => changeDraft(job.id, { includeExperience: on })}
          />
        )}
        {includeExperience && <HiddenNotice part="experience" />}
        <ResumeChoice jobId={job.id} on={includeResume} locked={locked} />
        {includeResume && <HiddenNotice part="resume" />}
        <NoteChoice jobId={job.id} locked={locked} />
      </View>
    </>
  );
}

/** A hospital that gets one nurse from two agencies may turn both down. */
function LookAlikeNotice({ jobId }: { jobId: string }) {
  const today = useToday();
  const latest = useLookAlikeApplications(jobId).data?.[0];
  if (!latest) return null;
  const when = formatNearDate(latest.appliedAt, today);
  const message = `You applied to what looks like the same job on ${when}, through ${formatRecruiter(latest.recruiter)}.`;
  return <Banner quiet tone="amber" icon="copy" message={message} />;
}

const styles = StyleSheet.create({ group: { gap: space.xs / 2 } });
