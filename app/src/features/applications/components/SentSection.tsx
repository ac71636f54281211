import { formatQualifications } from '@hjs/domain/format/application';
import {
  CREDENTIAL_STATUS_TONES,
  credentialTitle,
  formatExpiry,
} from '@hjs/domain/format/credential';
import { isCandidateOnly } from '@hjs/domain/rules/application-status';
import type { Application } from '@hjs/domain/schemas/application';

import { useCredentials } from '@/api/credentials';
import { useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { Row } from '@/components/ui/Row';
import { FileRow } from '@/features/files/components/FileRow';
import { SharingPausedBanner } from '@/features/share-links/components/SharingPausedBanner';
import { useToday } from '@/hooks/useToday';

import { HiddenNotice } from './HiddenNotice';
import { Section } from './Section';

export function SentSection({ application }: { application: Application }) {
  const { status, includeExperience, resumeFileId, sharedCredentialIds, coverNote } = application;
  const profile = useProfile();
  const today = useToday();
  const credentials =
    useCredentials().data?.filter(({ id }) => sharedCredentialIds.includes(id)) ?? [];
  return (
    <Section title="What was sent">
      {isCandidateOnly(status) ? (
        <Banner
          quiet
          icon="lock-closed"
          message={`${status === 'saved' ? 'You set this aside' : 'You withdrew'}, so the recruiter no longer sees your resume, experience, credentials or changes to your profile.`}
        />
      ) : (
        <SharingPausedBanner of={application.id} />
      )}
      <Row icon="person" title={profile.displayName} subtitle={formatQualifications(profile)} />
      {coverNote !== null && <Row icon="chatbubble" title="Your note" subtitle={coverNote} />}
      {includeExperience && (
        <>
          <Row icon="briefcase" title="Experience" subtitle="As it stands in your profile" />
          <HiddenNotice part="experience" />
        </>
      )}
      {resumeFileId !== null && (
        <>
          <FileRow fileId={resumeFileId} />
          <HiddenNotice part="resume" />
        </>
      )}
      {credentials.map((credential) => (
        <Row
          key={credential.id}
          icon="ribbon"
          tone={CREDENTIAL_STATUS_TONES[credential.status]}
          title={credentialTitle(credential)}
          subtitle={formatExpiry(credential.expiresOn, today)}
        />
      ))}
      {credentials.length > 0 && <HiddenNotice part="credentials" />}
    </Section>
  );
}
