import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { FILE_SOURCES } from '@/device/file-picker';
import type { FileSource } from '@/device/picked-file';
import { space } from '@/theme/tokens';

import { useFileUpload } from '../hooks/useFileUpload';
import { FileRow } from './FileRow';
import { UploadProgress } from './UploadProgress';

const SOURCE_BUTTONS: Record<FileSource, Pick<ButtonProps, 'label' | 'icon'>> = {
  camera: { label: 'Take photo', icon: 'camera' },
  library: { label: 'Choose photo', icon: 'images' },
  document: { label: 'Choose file', icon: 'document-attach' },
};

interface FileAttachmentProps extends FieldProps {
  /** The id of the stored file. */
  value: string | null | undefined;
  /** After an upload, a promise that this returns is waited for, and its failure is shown. */
  onChange: (fileId: string | null) => unknown;
  pdfOnly?: boolean;
  cancelOnLeave?: boolean;
}

/** A field that attaches one file, and then views, replaces or removes it. */
export function FileAttachment(props: FileAttachmentProps) {
  const { value, onChange, pdfOnly = false, cancelOnLeave, ...field } = props;
  const upload = useFileUpload({ pdfOnly, cancelOnLeave }, ({ id }) => onChange(id));
  const [replacing, setReplacing] = useState(false);
  const sources = FILE_SOURCES.filter((source) => !pdfOnly || source === 'document');

  const start = (source: FileSource) => {
    setReplacing(false);
    upload.start(source);
  };
  const choices = sources.map((source): ButtonProps => ({
    ...SOURCE_BUTTONS[source],
    onPress: () => start(source),
  }));
  const replace: ButtonProps = {
    label: 'Replace',
    onPress: () => (sources.length > 1 ? setReplacing(true) : start('document')),
  };
  const remove: ButtonProps = {
    label: 'Remove',
    variant: 'destructiveSoft',
    onPress: () => void onChange(null),
  };
  const buttons = value ? [...(replacing ? choices : [replace]), remove] : choices;

  return (
    <Field {...field}>
      {value ? <FileRow fileId={value} /> : null}
      <ErrorBanner error={upload.error} />
      {upload.progress === null ? (
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} variant="secondary" style={styles.button} {...button} />
          ))}
        </View>
      ) : (
        <UploadProgress done={upload.progress} onCancel={upload.cancel} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
