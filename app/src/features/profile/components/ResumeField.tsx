import { LIMITS } from '@hjs/domain/limits';
import { inMegabytes } from '@hjs/domain/schemas/file';

import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { FileAttachment } from '@/features/files/components/FileAttachment';

import { useResume } from '../hooks/useResume';

export const RESUME_HINT = `A PDF of up to ${inMegabytes(LIMITS.fileBytes)}`;

/** Adds, views, replaces or removes the profile's resume, and saves each change at once. */
export function ResumeField() {
  const { fileId, save } = useResume();
  const remove = async () => {
    const agreed = await confirm({
      title: 'Remove your resume?',
      message: 'Applications that you have sent keep the copy that went with them.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await save(null).catch(toast.error);
  };
  return (
    <FileAttachment
      pdfOnly
      label="Resume"
      hint={RESUME_HINT}
      value={fileId}
      onChange={(id) => (id === null ? remove() : save(id))}
    />
  );
}
