import { professionLabel } from '@hjs/domain/catalog/professions';

import { useDisplayName, useMe } from '@/api/account';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Identity } from '@/components/ui/Identity';
import { AccountSection } from '@/features/account/components/AccountSection';

import { ExperienceSection } from '../components/ExperienceSection';
import { ResumeField } from '../components/ResumeField';
import { VisibilitySection } from '../components/VisibilitySection';
import { WorkSection } from '../components/WorkSection';

export function ProfileScreen() {
  const { user, profile } = useMe();
  const name = useDisplayName();
  const about = profile ? professionLabel(profile.profession) : (user.organization ?? 'Recruiter');

  return (
    <Screen header={<DetailHeader title="Profile" />}>
      <Card>
        <Identity name={name} title={name} subtitle={about} />
      </Card>
      {profile && (
        <>
          <WorkSection profile={profile} />
          <ExperienceSection />
          <Card>
            <ResumeField />
          </Card>
          <VisibilitySection />
        </>
      )}
      <AccountSection user={user} />
    </Screen>
  );
}
