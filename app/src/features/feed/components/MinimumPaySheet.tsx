import type { PayUnit } from '@hjs/domain/catalog/work';
import { payAmount } from '@hjs/domain/schemas/fields';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useUpdateProfile } from '@/api/profile';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { FormNumberField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

const FIELDS = z.object({ amount: payAmount.nullable() });

interface MinimumPaySheetProps {
  unit: PayUnit;
  amount: number | null;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function MinimumPaySheet({ unit, amount, onClose }: MinimumPaySheetProps) {
  const { control, handleSubmit } = useZodForm(FIELDS, { amount });
  const { isDirty } = useFormState({ control });
  const update = useUpdateProfile();
  const save = (least: number | null) =>
    update.mutate({ briefRules: { minPay: { [unit]: least } } }, { onSuccess: onClose });
  const submit = () => void handleSubmit((values) => save(values.amount))();

  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button label="Save" size="large" loading={update.isPending} onPress={submit} />
      {amount !== null && <Button label="No minimum" variant="plain" onPress={() => save(null)} />}
    </>
  );
  return (
    <Sheet open title="Minimum pay" dirty={isDirty} onClose={onClose} footer={footer}>
      <FormNumberField
        control={control}
        name="amount"
        label={`Dollars per ${unit}`}
        hint={`A job stays if its top pay reaches this, if it states no pay, or if it does not pay by the ${unit}.`}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
