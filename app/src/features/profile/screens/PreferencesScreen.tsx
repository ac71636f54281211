import { useProfile, useSaveProfile } from '@/api/profile';
import { toast } from '@/components/feedback/toast';
import { FormScreen } from '@/components/layout/FormScreen';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { LicenseFields } from '../components/LicenseFields';
import { RoleFields } from '../components/RoleFields';
import { SpecialtyFields } from '../components/SpecialtyFields';
import { WorkFields } from '../components/WorkFields';
import { usePreferencesForm } from '../hooks/usePreferencesForm';

export function PreferencesScreen() {
  const form = usePreferencesForm(useProfile());
  const save = useSaveProfile();
  return (
    <FormScreen
      title="Preferences"
      subtitle="Your brief follows these at once"
      form={form}
      onSubmit={async (values) => {
        await save.mutateAsync(values);
        toast.success('Preferences saved');
      }}
    >
      <SectionLabel>How you work</SectionLabel>
      <WorkFields form={form} />
      <SectionLabel>About you</SectionLabel>
      <RoleFields form={form} />
      <LicenseFields form={form} />
      <SpecialtyFields form={form} />
    </FormScreen>
  );
}
