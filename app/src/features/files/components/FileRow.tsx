import type { StoredFile } from '@hjs/domain/schemas/file';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useFileDetails } from '@/api/files';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { openDownload } from '@/device/local-files';
import { colors, radii } from '@/theme/tokens';

import { downloadFile } from '../transfer';

const isPhoto = (file: StoredFile | undefined) => file?.mime.startsWith('image/');

function describe(file: StoredFile) {
  const kilobytes = Math.ceil(file.bytes / 1024);
  const size = kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
  return `${isPhoto(file) ? 'Photo' : 'PDF'} · ${size}`;
}

/** A stored file with its View button. A photo opens here, and a PDF goes to the system. */
export function FileRow({ fileId }: { fileId: string }) {
  const { data: details } = useFileDetails(fileId);
  const name = details?.name ?? 'Attached file';
  const view = useMutation({
    mutationFn: async () => {
      const download = await downloadFile(fileId);
      if (isPhoto(download.file)) return download;
      await openDownload(download.uri, download.file);
      return null;
    },
    onError: toast.error,
  });
  const photo = view.data;

  return (
    <>
      <Row
        icon={isPhoto(details) ? 'image' : 'document-text'}
        title={name}
        subtitle={details && describe(details)}
        trailing={
          <Button
            label="View"
            aria-label={`View ${name}`}
            variant="secondary"
            size="small"
            loading={view.isPending}
            onPress={() => view.mutate()}
          />
        }
      />
      {photo && (
        <Sheet
          open
          title={name}
          onClose={view.reset}
          footer={
            <Button
              label="Save or send"
              variant="secondary"
              onPress={() => void openDownload(photo.uri, photo.file).catch(toast.error)}
            />
          }
        >
          <Image
            source={photo.uri}
            accessibilityLabel={name}
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 0.9, borderRadius: radii.md, backgroundColor: colors.input },
});
