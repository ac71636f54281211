import { formatQualifications } from '@hjs/domain/format/application';
import { CREDENTIAL_STATUS_TONES, credentialTitle } from '@hjs/domain/format/credential';
import { formatDate } from '@hjs/domain/format/dates';
import { formatPeriod, formatWorkplace } from '@hjs/domain/format/experience';
import { joinWithDots } from '@hjs/domain/format/words';
import type { Disclosure } from '@hjs/domain/schemas/application';
import { View } from 'react-native';

import { Identity } from '@/components/ui/Identity';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { StatusBadge } from '@/features/credentials/components/StatusBadge';
import { FileRow } from '@/features/files/components/FileRow';
import { colors } from '@/theme/tokens';

/** An applicant as a recruiter sees them, and as the candidate previews it. */
export function DisclosureView({ disclosure }: { disclosure: Disclosure }) {
  const { profile } = disclosure;
  const { displayName } = profile;
  return (
    <>
      <Identity name={displayName} title={displayName} subtitle={formatQualifications(profile)} />
      <Attachments {...disclosure} />
    </>
  );
}

export function Attachments({ coverNote, experience, resume, credentials }: Disclosure) {
  return (
    <>
      {coverNote !== null && (
        <View>
          <SectionLabel>Note</SectionLabel>
          <Text selectable>{coverNote}</Text>
        </View>
      )}
      {resume && (
        <View>
          <SectionLabel>Resume</SectionLabel>
          <FileRow key={resume.id} fileId={resume.id} />
        </View>
      )}
      {experience.length > 0 && (
        <View>
          <SectionLabel>Experience</SectionLabel>
          {experience.map((position) => (
            <Row
              key={position.id}
              icon="briefcase"
              title={position.title}
              subtitle={`${formatWorkplace(position)}\n${formatPeriod(position)}`}
            />
          ))}
        </View>
      )}
      {credentials.length > 0 && (
        <View>
          <SectionLabel>Credentials, self-reported</SectionLabel>
          {credentials.map((credential) => (
            <SharedCredential key={credential.id} {...credential} />
          ))}
        </View>
      )}
      {!resume && experience.length + credentials.length === 0 && (
        <Text variant="detail" color={colors.caption}>
          No resume, experience or credentials are shared.
        </Text>
      )}
    </>
  );
}

function SharedCredential(credential: Disclosure['credentials'][number]) {
  const { number, issuer, expiresOn, status, fileId } = credential;
  const identity = joinWithDots([number && `No. ${number}`, issuer]);
  const expiry = `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiresOn)}`;
  return (
    <>
      <Row
        icon="ribbon"
        tone={CREDENTIAL_STATUS_TONES[status]}
        title={credentialTitle(credential)}
        subtitle={`${identity}\n${expiry}`.trim()}
        trailing={status !== 'valid' && <StatusBadge status={status} />}
      />
      {fileId !== null && <FileRow fileId={fileId} />}
    </>
  );
}
