import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/feedback/ErrorBanner';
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

import { changeDraft } from '../apply-store';

const CAUTION = 'May show your phone and email';

/** The resume's switch, with a way to add or replace the file without leaving the sheet. */
export function ResumeChoice({ on, locked }: { on: boolean; locked: boolean }) {
  const { fileId, name, save } = useResume();
  const upload = useFileUpload({ pdfOnly: true }, async ({ id }) => {
    await save(id);
    changeDraft({ includeResume: true });
  });
  const pick = {
    onPress: () => upload.start('document'),
    disabled: locked || upload.progress !== null,
  };

  return (
    <>
      {fileId === null ? (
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
                onPress={() => changeDraft({ includeResume: !on })}
                style={styles.switch}
              >
                <Switch on={on} />
              </Touchable>
            </View>
          }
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
