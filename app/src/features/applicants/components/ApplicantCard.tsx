import type { Applicant } from '@hjs/domain/schemas/applicant';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StatusLine } from '@/features/applications/components/StatusLine';
import { InviteToChatButton } from '@/features/invites/components/InviteToChatButton';
import { space } from '@/theme/tokens';

import { DisclosureView } from './DisclosureView';

interface ApplicantCardProps {
  applicant: Applicant;
  /** For a list that mixes jobs. */
  namesJob: boolean;
  onChangeStatus: () => void;
}

export function ApplicantCard({ applicant, namesJob, onChangeStatus }: ApplicantCardProps) {
  const navigation = useNavigation();
  const { jobId, jobTitle, status, profile, canChangeStatus } = applicant;
  return (
    <Card contentStyle={styles.card}>
      <DisclosureView disclosure={applicant}>
        <StatusLine {...applicant} />
        {namesJob && (
          <Row
            icon="medkit"
            title={jobTitle}
            subtitle="All applicants to this job"
            onPress={() => navigation.navigate('JobApplicants', { id: jobId })}
          />
        )}
      </DisclosureView>
      {canChangeStatus && (
        <InviteToChatButton applicationId={applicant.id} jobId={jobId} name={profile.displayName} />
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
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
