import { formatQualifications } from '@hjs/domain/format/application';
import { formatDate } from '@hjs/domain/format/dates';
import type { Applicant } from '@hjs/domain/schemas/application';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { InviteToChatButton } from '@/features/invites/components/InviteToChatButton';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors, space } from '@/theme/tokens';

import { ApplicantSummary } from './ApplicantSummary';
import { Attachments } from './DisclosureView';

interface ApplicantCardProps {
  applicant: Applicant;
  /** For a list that mixes jobs. */
  namesJob: boolean;
  open: boolean;
  onToggle: () => void;
  onChangeStatus: () => void;
}

/** A compact row, which opens to the whole application. */
export function ApplicantCard({ open, onToggle, ...props }: ApplicantCardProps) {
  return (
    <Card contentStyle={styles.card}>
      <Touchable aria-expanded={open} feedback="dim" onPress={onToggle} style={styles.row}>
        <ApplicantSummary applicant={props.applicant} namesJob={props.namesJob} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.caption} />
      </Touchable>
      {open && <Details {...props} />}
    </Card>
  );
}

function Details({
  applicant,
  namesJob,
  onChangeStatus,
}: Omit<ApplicantCardProps, 'open' | 'onToggle'>) {
  const openTab = useOpenTab();
  const { id, jobId, jobTitle, status, appliedAt, profile, canChangeStatus } = applicant;
  return (
    <>
      <Row
        icon="person"
        title={`Sent ${formatDate(appliedAt)}`}
        subtitle={formatQualifications(profile)}
      />
      {namesJob && (
        <Row
          icon="medkit"
          title={jobTitle}
          subtitle="All applicants to this job"
          onPress={() => openTab('JobApplicants', { id: jobId })}
        />
      )}
      {canChangeStatus ? (
        <>
          <InviteToChatButton applicationId={id} jobId={jobId} name={profile.displayName} />
          <Button
            label="Change status"
            aria-label={`Change status of ${profile.displayName}`}
            variant="secondary"
            onPress={onChangeStatus}
          />
        </>
      ) : (
        <Banner
          quiet
          tone="gray"
          message={`The candidate ${status === 'saved' ? 'has set this application aside' : 'has ended this application'}.`}
        />
      )}
      <Attachments {...applicant} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
