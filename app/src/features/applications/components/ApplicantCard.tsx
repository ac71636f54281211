import { countOf } from '@hjs/domain/format/words';
import type { Applicant } from '@hjs/domain/schemas/applicant';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { InviteToChatButton } from '@/features/invites/components/InviteToChatButton';
import { useOpenTab } from '@/routes/useOpenTab';
import { space } from '@/theme/tokens';

import { DisclosureView } from './DisclosureView';
import { StatusLine } from './StatusLine';

interface ApplicantCardProps {
  applicant: Applicant;
  /** For a list that mixes jobs. */
  namesJob: boolean;
  open: boolean;
  onToggle: () => void;
  onChangeStatus: () => void;
}

/** "resume, 2 positions, 6 credentials"; empty when nothing is shared. */
const contentsOf = ({ resume, experience, credentials }: Applicant) =>
  [
    resume && 'resume',
    experience.length > 0 && countOf(experience.length, 'position'),
    credentials.length > 0 && countOf(credentials.length, 'credential'),
  ]
    .filter(Boolean)
    .join(', ');

export function ApplicantCard(props: ApplicantCardProps) {
  const { applicant, namesJob, open, onToggle, onChangeStatus } = props;
  const openTab = useOpenTab();
  const { jobId, jobTitle, status, profile, canChangeStatus } = applicant;
  const contents = contentsOf(applicant);
  return (
    <Card contentStyle={styles.card}>
      <DisclosureView disclosure={applicant} folded={!open && contents !== ''}>
        <StatusLine {...applicant} />
        {namesJob && (
          <Row
            icon="medkit"
            title={jobTitle}
            subtitle="All applicants to this job"
            onPress={() => openTab('JobApplicants', { id: jobId })}
          />
        )}
        {canChangeStatus && (
          <InviteToChatButton
            applicationId={applicant.id}
            jobId={jobId}
            name={profile.displayName}
          />
        )}
        {canChangeStatus ? (
          <Button
            label="Change status"
            aria-label={`Change status of ${profile.displayName}`}
            variant="secondary"
            onPress={onChangeStatus}
          />
        ) : (
          <Banner
            quiet
            tone="gray"
            message={`The candidate ${status === 'saved' ? 'has set this application aside' : 'has ended this application'}.`}
          />
        )}
        {contents !== '' && (
          <Button
            label={`${open ? 'Hide' : 'Show'} ${contents}`}
            icon={open ? 'chevron-up' : 'chevron-down'}
            variant="plain"
            onPress={onToggle}
          />
        )}
      </DisclosureView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
