import { LIMITS } from '@hjs/domain/limits';
import { inMegabytes } from '@hjs/domain/schemas/file';

import { useBinding } from '@/components/form/fields';
import { FileAttachment } from '@/features/files/components/FileAttachment';

import type { CredentialForm } from '../hooks/useCredentialForm';

const USUAL_HINT = `Up to ${inMegabytes(LIMITS.fileBytes)}. Only you see it until you share it.`;

interface ScanFieldProps {
  form: CredentialForm;
  label: string;
  hint?: string;
}

export function ScanField({ form, label, hint = USUAL_HINT }: ScanFieldProps) {
  const [binding] = useBinding(form.control, 'fileId');
  return <FileAttachment label={label} hint={hint} {...binding} />;
}
