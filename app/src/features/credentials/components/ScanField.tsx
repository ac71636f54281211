import { LIMITS } from '@hjs/domain/limits';
import { inMegabytes } from '@hjs/domain/schemas/file';
import { useController } from 'react-hook-form';

import { FileAttachment } from '@/features/files/components/FileAttachment';

import type { CredentialForm } from '../hooks/useCredentialForm';

const USUAL_HINT = `Up to ${inMegabytes(LIMITS.fileBytes)}. Only you see it until you share it.`;

interface ScanFieldProps {
  form: CredentialForm;
  label: string;
  hint?: string;
}

export function ScanField({ form, label, hint = USUAL_HINT }: ScanFieldProps) {
  const { field } = useController({ control: form.control, name: 'fileId' });
  return (
    <FileAttachment
      cancelOnLeave
      label={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
