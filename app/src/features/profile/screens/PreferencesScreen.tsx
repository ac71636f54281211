import { countOf } from '@hjs/domain/format/words';
import { countRules } from '@hjs/domain/rules/brief-rules';
import type { Profile } from '@hjs/domain/schemas/profile';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { meQuery } from '@/api/account';
import { useProfile, useUpdateProfile } from '@/api/profile';
import { toast } from '@/components/feedback/toast';
import { changedValues } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { LicenseFields } from '../components/LicenseFields';
import { RoleFields } from '../components/RoleFields';
import { SpecialtyFields } from '../components/SpecialtyFields';
import { WorkFields } from '../components/WorkFields';
import { usePreferencesForm } from '../hooks/usePreferencesForm';

const TITLE = 'Preferences';

export function PreferencesScreen() {
  return (
    <FormLoader query={useQuery({ ...meQuery, select: (me) => me.profile })} title={TITLE}>
      {(profile) => <PreferencesForm profile={profile} />}
    </FormLoader>
  );
}

function PreferencesForm({ profile }: { profile: Profile }) {
  const form = usePreferencesForm(profile);
  const save = useUpdateProfile();
  return (
    <FormScreen
      title={TITLE}
      subtitle="Your brief follows these at once"
      form={form}
      onSubmit={async (values) => {
        await save.mutateAsync(changedValues(form, values));
        toast.success('Preferences saved');
      }}
    >
      <SectionLabel>How you work</SectionLabel>
      <WorkFields form={form} />
      <BriefRulesRow />
      <SectionLabel>About you</SectionLabel>
      <RoleFields form={form} />
      <LicenseFields form={form} />
      <SpecialtyFields form={form} />
    </FormScreen>
  );
}

function BriefRulesRow() {
  const navigation = useNavigation();
  const count = countRules(useProfile().briefRules);
  return (
    <Row
      icon="options"
      title="Brief rules"
      subtitle="Minimum pay, distance and all that you hid"
      value={count > 0 ? countOf(count, 'rule') : undefined}
      onPress={() => navigation.navigate('BriefRules')}
    />
  );
}
