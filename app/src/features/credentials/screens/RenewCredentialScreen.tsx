import { credentialTitle, formatExpiry } from '@hjs/domain/format/credential';
import { suggestRenewal } from '@hjs/domain/rules/expiry-dates';
import { renewalInputOn, type Credential } from '@hjs/domain/schemas/credential';

import { useFullCredential, useUpdateCredential } from '@/api/credentials';
import { Banner } from '@/components/feedback/Banner';
import { FormDateField } from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { LinkRow } from '@/components/ui/LinkRow';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/routes/routes';

import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { CredentialGone } from '../components/CredentialGone';
import { ExpiryField } from '../components/ExpiryField';
import { ScanField } from '../components/ScanField';

const NEW_COUNT = ' Your education hours restart at zero; past courses are kept.';

function RenewForm({ old }: { old: Credential }) {
  const today = useToday();
  const form = useZodForm(renewalInputOn(today, old), {
    ...old,
    expiresOn: undefined,
    fileId: null,
  });
  const hasHours = old.ceHoursRequired !== null || old.ceHoursLogged > 0;
  const update = useUpdateCredential(old.id);
  return (
    <CredentialFormScreen
      title={`Renew ${credentialTitle(old)}`}
      subtitle={formatExpiry(old.expiresOn, today)}
      submitLabel="Save renewal"
      outcome="renewed"
      form={form}
      old={old}
      save={(values) => update.mutateAsync({ ...changedValues(form, values), isRenewal: true })}
    >
      <Banner
        quiet
        message={`Renew with the issuer first, then enter the date on your new card. Your reminders move to that date.${hasHours ? NEW_COUNT : ''}`}
      />
      <LinkRow title="Renewal page" url={old.renewalUrl} />
      <ExpiryField form={form} label="New expiry date" suggestion={suggestRenewal(old, today)} />
      <FormDateField
        control={form.control}
        name="issuedOn"
        label="Issue date (optional)"
        clearable
      />
      <ScanField
        form={form}
        id={old.id}
        label="New photo or PDF (optional)"
        hint={old.fileId ? 'It replaces the old one, which otherwise stays attached.' : undefined}
      />
    </CredentialFormScreen>
  );
}

export function RenewCredentialScreen({ route }: ScreenProps<'RenewCredential'>) {
  return (
    <FormLoader query={useFullCredential(route.params.id)} gone={<CredentialGone />} title="Renew">
      {(old) => <RenewForm old={old} />}
    </FormLoader>
  );
}
