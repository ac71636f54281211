import { FREQUENCY_LABELS } from '@hjs/domain/format/search';
import { LIMITS } from '@hjs/domain/limits';
import { DIGEST_FREQUENCIES, savedSearchInput, type SavedSearch } from '@hjs/domain/schemas/search';
import { useMutation } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';

import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { optionsOf } from '@/components/form/catalog-options';
import { FormChipGroup, FormTextField } from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

const FIELDS = savedSearchInput.pick({ name: true, frequency: true });
const FREQUENCY_OPTIONS = optionsOf(DIGEST_FREQUENCIES, (id) => FREQUENCY_LABELS[id]);

type Values = Pick<SavedSearch, 'name' | 'frequency'>;

interface SearchFormSheetProps {
  title: string;
  subtitle: string;
  initial: Values;
  /** What it throws is shown, and the sheet stays open. */
  onSubmit: (values: Values, changes: Partial<Values>) => Promise<unknown>;
  onClose: () => void;
}

/** A search's name and frequency. Open for as long as it is mounted. */
export function SearchFormSheet({ initial, onSubmit, onClose, ...text }: SearchFormSheetProps) {
  const form = useZodForm(FIELDS, initial);
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const save = useMutation({
    mutationFn: (values: Values) => onSubmit(values, changedValues(form, values)),
    onSuccess: onClose,
  });
  const submit = () => void handleSubmit((values) => save.mutate(values))();

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button label="Save" size="large" loading={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet open {...text} dirty={isDirty} onClose={onClose} footer={footer}>
      <FormTextField control={control} name="name" label="Name" maxLength={LIMITS.nameLength} />
      <FormChipGroup
        control={control}
        name="frequency"
        label="Tell me of new matches"
        hint="At 6 AM each day or each Monday, if there are any. Only jobs in your role count, unless the search names another."
        options={FREQUENCY_OPTIONS}
      />
    </Sheet>
  );
}
