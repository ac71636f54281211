import { applyInput, type ApplicationList } from '@hjs/domain/schemas/application';
import type { JobSummary } from '@hjs/domain/schemas/job';
import { useState } from 'react';
import { View } from 'react-native';

import { ApiError, errorMessage, hasCode } from '@/api/errors';
import { Banner } from '@/components/feedback/Banner';
import { QueryView, type QueryState } from '@/components/feedback/QueryView';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useIsUploading } from '@/features/files/hooks/useFileUpload';

import { closeApplySheet } from '../apply-store';
import type { ApplyOffer } from '../hooks/useApplyChoices';
import { useSendApplication } from '../hooks/useSendApplication';
import { AlreadyApplied, findEarlier } from './AlreadyApplied';
import { ApplyChoices } from './ApplyChoices';
import { ApplyPreview } from './ApplyPreview';

interface ApplySheetProps {
  job: JobSummary;
  offer: QueryState<ApplyOffer>;
  applications: ApplicationList | undefined;
}

function failureMessage(error: Error) {
  if (!(error instanceof ApiError) || error.kind === 'refused') return errorMessage(error);
  return error.code === 'offline'
    ? "You're offline. Your choices are kept, so send it once you're connected."
    : "The server didn't answer, so this may or may not be sent. Your choices are kept, and sending again won't apply twice.";
}

export function ApplySheet({ job, offer, applications }: ApplySheetProps) {
  const { send, changes, isPending, error, clientId } = useSendApplication(job);
  const [previewing, setPreviewing] = useState(false);
  const uploading = useIsUploading();
  const sheet = {
    open: true,
    onClose: closeApplySheet,
    subtitle: job.facility === null ? job.title : `${job.title} · ${job.facility}`,
  };

  const earlier = findEarlier(job.id, applications, clientId, error);
  if (earlier) {
    return (
      <Sheet {...sheet} title="Already applied">
        <AlreadyApplied {...earlier} />
      </Sheet>
    );
  }

  const { data } = offer;
  const isNoteValid = applyInput.shape.coverNote.safeParse(data?.choices.coverNote).success;
  const hasChanged = changes.length > 0;
  const changeLines = changes.map(({ label, was, now }) => `${label}: was ${was}, now ${now}`);
  const note =
    previewing || hasChanged ? null : (
      <Banner
        quiet
        icon="lock-closed"
        message="Your account email and phone are not shared."
        action={
          data && !uploading && isNoteValid
            ? { label: 'Preview', onPress: () => setPreviewing(true) }
            : undefined
        }
      />
    );
  const footer = hasCode(error, 'job_closed') ? (
    <>
      <Banner tone="red" message={error.message} />
      <Button label="Keep looking" variant="secondary" size="large" onPress={closeApplySheet} />
    </>
  ) : (
    <>
      {hasChanged && (
        <View role="alert">
          <Banner
            tone="amber"
            message={['Not sent yet. This job has changed.', ...changeLines].join('\n')}
          />
        </View>
      )}
      {error ? <Banner tone="red" message={failureMessage(error)} /> : note}
      {previewing && (
        <Button label="Back to choices" variant="secondary" onPress={() => setPreviewing(false)} />
      )}
      <Button
        label={hasChanged ? 'Send with the new terms' : 'Send application'}
        size="large"
        loading={isPending}
        disabled={!data || uploading || !isNoteValid}
        onPress={() => data && void send(data)}
      />
    </>
  );

  return (
    <Sheet {...sheet} title={previewing ? 'Preview' : 'Apply'} footer={footer}>
      <QueryView query={offer}>
        {(loaded) =>
          previewing ? (
            <ApplyPreview input={{ ...loaded.choices, jobId: job.id }} />
          ) : (
            <ApplyChoices job={job} offer={loaded} locked={isPending} />
          )
        }
      </QueryView>
    </Sheet>
  );
}
