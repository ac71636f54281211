import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';

import { changeDraft, useDraft } from '../apply-store';

/** Stays one row until it is asked for, so that the sheet opens without a keyboard. */
export function NoteChoice({ jobId, locked }: { jobId: string; locked: boolean }) {
  const { coverNote = '' } = useDraft();
  const [justOpened, setJustOpened] = useState(false);
  if (coverNote === '' && !justOpened) {
    return (
      <Row
        icon="chatbubble-outline"
        title="Add a note"
        subtitle="Optional"
        onPress={() => setJustOpened(true)}
      />
    );
  }
  const over = coverNote.trim().length - LIMITS.coverNoteLength;
  const most = formatNumber(LIMITS.coverNoteLength);
  return (
    <TextField
      label="Note to the recruiter (optional)"
      hint={`${formatNumber(coverNote.length)} of ${most} characters`}
      error={over > 0 ? `Use at most ${most} characters: ${formatNumber(over)} fewer.` : undefined}
      multiline
      autoFocus={justOpened}
      readOnly={locked}
      value={coverNote}
      onFocus={() => setJustOpened(true)}
      onChangeText={(text) => changeDraft(jobId, { coverNote: text })}
    />
  );
}
