import { specialtyLabel } from '@hjs/domain/catalog/specialties';
import { shiftLabel, travelPrefLabel } from '@hjs/domain/catalog/work';
import { formatLicenseStates } from '@hjs/domain/format/application';
import type { Profile } from '@hjs/domain/schemas/profile';
import { useNavigation } from '@react-navigation/native';

import { useCredentials } from '@/api/credentials';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { walletSummary } from '@/features/credentials/wording';
import { useOpenTab } from '@/routes/useOpenTab';

function summarize(profile: Profile) {
  const { specialties, shifts, homeCity } = profile;
  return [
    `${formatLicenseStates(profile)} · ${specialties.map(specialtyLabel).join(', ')}`,
    `${shifts.map(shiftLabel).join(', ')} · ${travelPrefLabel(profile.travelPref)}`,
    profile.homeLat === null
      ? 'No home city yet'
      : `Within ${profile.maxCommuteMiles} mi of ${homeCity ?? 'home'}`,
  ].join('\n');
}

export function WorkSection({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const wallet = useCredentials().data;
  return (
    <>
      <SectionLabel>Your work</SectionLabel>
      <Card>
        <Row
          icon="options"
          title="Specialties and preferences"
          subtitle={summarize(profile)}
          onPress={() => navigation.navigate('Preferences')}
        />
        <Row
          icon="ribbon"
          title="Licenses and certifications"
          subtitle={
            wallet && (walletSummary(wallet) || 'Add them to be reminded before they expire')
          }
          onPress={() => openTab('Credentials')}
        />
      </Card>
    </>
  );
}
