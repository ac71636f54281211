import { accountChanges } from '@hjs/domain/schemas/user';

import { useMe, useUpdateAccount } from '@/api/account';
import { FormTextField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { FormScreen } from '@/components/layout/FormScreen';

export function PhoneScreen() {
  const form = useZodForm(accountChanges, { phone: useMe().user.phone ?? '' });
  const update = useUpdateAccount();
  return (
    <FormScreen form={form} title="Phone" onSubmit={update.mutateAsync}>
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone number (optional)"
        hint="Never shown to recruiters or on share pages. Leave it empty to remove it."
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
