import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { Touchable } from '@/components/ui/Touchable';
import { UploadProgress } from '@/features/files/components/UploadProgress';
import { useFileUpload } from '@/features/files/hooks/useFileUpload';
import { RESUME_HINT } from '@/features/profile/components/ResumeField';
import { useResume } from '@/features/profile/hooks/useResume';
import { sizes } from '@/theme/tokens';

import { changeDraft, useDraft } from '../apply-store';

const CAUTION = 'May show your phone and email';

interface ResumeChoiceProps {
  jobId: string;
  on: boolean;
  locked: boolean;
}

/** The resume's switch, with a way to send another file without changing the profile's. */
export function ResumeChoice({ jobId, on, locked }: ResumeChoiceProps) {
  const saved = useResume();
  const { resume } = useDraft();
  const { name } = resume ?? saved;
  const upload = useFileUpload({ pdfOnly: true }, (file) =>
    changeDraft(jobId, { resume: file, includeResume: true }),
  );
  const keep = (fileId: string) =>
    void saved
      .save(fileId)
      .then(() => toast.success('This is now your profile’s resume.'), toast.error);
  const pick = {
    onPress: () => upload.start('document'),
    disabled: locked || upload.progress !== null,
  };

  return (
    <>
      {!resume && saved.fileId === null ? (
        <Row
          icon="document-text"
          title="Resume"
          subtitle={`Optional. ${RESUME_HINT}`}
          trailing={
            <Button
              label="Add"
              aria-label="Add resume"
              variant="secondary"
              size="small"
              {...pick}
            />
          }
        />
      ) : (
        <Row
          icon="document-text"
          title={name}
          subtitle={CAUTION}
          trailing={
            <View style={styles.controls}>
              <IconButton icon="cloud-upload-outline" label="Replace resume" {...pick} />
              <Touchable
                role="switch"
                aria-label={`Resume, ${name}. ${CAUTION}`}
                aria-checked={on}
                disabled={locked}
                feedback="dim"
                onPress={() => changeDraft(jobId, { includeResume: !on })}
                style={styles.switch}
              >
                <Switch on={on} />
              </Touchable>
            </View>
          }
        />
      )}
      {resume && resume.id !== saved.fileId && (
        <Banner
          quiet
          message="For this application only."
          action={{ label: 'Keep in profile', onPress: () => keep(resume.id) }}
        />
      )}
      {upload.progress !== null && (
        <UploadProgress done={upload.progress} onCancel={upload.cancel} />
      )}
      <ErrorBanner error={upload.error} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginLeft: -8 },
  switch: { minHeight: sizes.target, justifyContent: 'center' },
});
