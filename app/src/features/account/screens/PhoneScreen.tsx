import { accountChanges } from '@hjs/domain/schemas/user';
import { useQuery } from '@tanstack/react-query';

import { meQuery, useUpdateAccount } from '@/api/account';
import { FormTextField } from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';

export function PhoneScreen() {
  return (
    <FormLoader query={useQuery(meQuery)} title="Phone">
      {({ user }) => <PhoneForm phone={user.phone ?? ''} />}
    </FormLoader>
  );
}

function PhoneForm({ phone }: { phone: string }) {
  const form = useZodForm(accountChanges, { phone });
  const update = useUpdateAccount();
  return (
    <FormScreen
      form={form}
      title="Phone"
      onSubmit={(values) => update.mutateAsync(changedValues(form, values))}
    >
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
