import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { Banner } from '@/components/feedback/Banner';
import { confirmDiscard } from '@/components/feedback/confirm';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { useUnloadWarning } from '@/device/page';

import { DetailHeader } from './DetailHeader';
import type { HeaderText } from './HeaderBand';
import { Screen } from './Screen';

interface FormScreenProps<Values extends FieldValues, Output, Saved> extends HeaderText {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** Saves valid values. What it throws is shown, and the form stays as it is. */
  onSubmit: (values: Output) => Promise<Saved>;
  /** Runs after a save, instead of going back. Leaving from here asks no question. */
  onSaved?: (saved: Saved) => void;
  /** A file is on its way. The form cannot be saved until it is there, and asks before it is left. */
  uploading?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

/** A form with its action pinned above the keyboard. It asks before unsaved changes are lost. */
export function FormScreen<Values extends FieldValues, Output, Saved>({
  form,
  submitLabel = 'Save',
  onSubmit,
  onSaved,
  uploading = false,
  children,
  ...header
}: FormScreenProps<Values, Output, Saved>) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, errors, submitCount } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<unknown>(null);
  const saved = useRef(false);
  const [cameTooEarly, setCameTooEarly] = useState(false);
  if (cameTooEarly && !uploading) setCameTooEarly(false);

  useUnloadWarning(isDirty || uploading);
  usePreventRemove(isDirty || uploading, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) leave();
    else void confirmDiscard().then((discard) => discard && leave());
  });

  const save = async (values: Output) => {
    try {
      const result = await onSubmit(values);
      saved.current = true;
      if (onSaved) onSaved(result);
      else if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setFailure(error);
      for (const [name, message] of Object.entries(error instanceof ApiError ? error.fields : {})) {
        const field = name as FieldPath<Values>;
        if (form.getValues(field) !== undefined) form.setError(field, { message });
      }
    }
  };
  const submit = () => {
    setFailure(null);
    if (uploading) setCameTooEarly(true);
    else void form.handleSubmit(save)();
  };

  return (
    <Screen
      plain
      header={<DetailHeader {...header} />}
      footer={
        <>
          {!failure && submitCount > 0 && Object.keys(errors).length > 0 && (
            <Banner tone="amber" message="Check the fields marked in red." />
          )}
          {cameTooEarly && (
            <Banner tone="red" message="Wait for the upload to finish, or cancel it." />
          )}
          <ErrorBanner error={failure} />
          <Button label={submitLabel} size="large" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
