import { LIMITS } from '@hjs/domain/limits';
import { inMegabytes } from '@hjs/domain/schemas/file';

import { useCredentialViewers } from '@/api/credentials';
import { Banner } from '@/components/feedback/Banner';
import { useBinding } from '@/components/form/fields';
import { useTimeZone } from '@/device/time-zone';
import { FileAttachment } from '@/features/files/components/FileAttachment';

import type { CredentialForm } from '../hooks/useCredentialForm';
import { linkName, recruiterName, viewerCounts } from '../wording';

const PRIVATE = 'Only you see it until you share it.';
const MOST_NAMED = 5;

/** Who will see a file that is attached to this credential. */
function Audience({ id }: { id: string }) {
  const timeZone = useTimeZone();
  const { data: viewers, isFetching, isError } = useCredentialViewers(id);
  // An earlier answer may predate a link, so privacy is promised only on a fresh one.
  if (!viewers || (!viewerCounts(viewers) && (isFetching || isError))) {
    return <Banner quiet icon="eye" message="Anyone who sees this credential will see it too." />;
  }
  const names = [
    ...viewers.links.map((link) => linkName(link, timeZone)),
    ...viewers.recruiters.map(recruiterName),
  ];
  if (names.length === 0) return <Banner quiet icon="lock-closed" message={PRIVATE} />;
  const more = names.length > MOST_NAMED ? [`And ${names.length - MOST_NAMED} more`] : [];
  const lines = [...names.slice(0, MOST_NAMED), ...more].map((name) => `\n• ${name}`).join('');
  const message = `Once you save, ${viewerCounts(viewers)} will see it:${lines}`;
  return <Banner quiet tone="amber" icon="eye" message={message} />;
}

interface ScanFieldProps {
  form: CredentialForm;
  /** The credential's, unless it is new. */
  id?: string;
  label: string;
  hint?: string;
}

export function ScanField({ form, id, label, hint }: ScanFieldProps) {
  const [binding] = useBinding(form.control, 'fileId');
  const usualHint = `Up to ${inMegabytes(LIMITS.fileBytes)}.${id ? '' : ` ${PRIVATE}`}`;
  return (
    <>
      <FileAttachment cancelOnLeave label={label} hint={hint ?? usualHint} {...binding} />
      {id && <Audience id={id} />}
    </>
  );
}
