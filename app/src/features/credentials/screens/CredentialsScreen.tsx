import { useNavigation } from '@react-navigation/native';

import { useCredentials } from '@/api/credentials';
import { useShareLinks } from '@/api/share-links';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CalendarRow } from '@/features/calendar/components/CalendarRow';
import { ExpiryAlertsBanner } from '@/features/notifications/components/ExpiryAlertsBanner';
import { NotificationsOffBanner } from '@/features/notifications/components/NotificationsOffBanner';
import { useToday } from '@/hooks/useToday';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors } from '@/theme/tokens';

import { CredentialCard } from '../components/CredentialCard';
import { WalletOffers } from '../components/WalletOffers';
import { YearAhead } from '../components/YearAhead';
import { walletSummary } from '../wording';

export function CredentialsScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const query = useCredentials();
  const credentials = query.data ?? [];
  const hasAny = credentials.length > 0;
  const add = () => navigation.navigate('AddCredential');

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          icon="ribbon"
          title="Credentials"
          subtitle={hasAny ? walletSummary(credentials) : 'Licenses and certifications'}
        />
      }
      fab={{ label: 'Add credential', onPress: add }}
    >
      <QueryList
        query={query}
        items={credentials}
        keyOf={({ id }) => id}
        renderItem={(credential) => <CredentialCard credential={credential} today={today} />}
        header={
          hasAny && (
            <>
              <ExpiryAlertsBanner otherwise={<NotificationsOffBanner />} />
              <YearAhead credentials={credentials} today={today} />
            </>
          )
        }
        footer={
          query.data && (
            <>
              <WalletOffers wallet={credentials} />
              <Card contentStyle={{ gap: 0 }}>
                <Row
                  icon="school"
                  title="Continuing education"
                  onPress={() => navigation.navigate('Courses')}
                />
                <CalendarRow />
                <ShareLinksRow />
              </Card>
            </>
          )
        }
        empty={
          <Card>
            <Text heading={2} variant="h4">
              No credentials yet
            </Text>
            <Text color={colors.secondary}>
              Add your licenses and certifications, and we will remind you before each one expires.
            </Text>
          </Card>
        }
      />
    </Screen>
  );
}

function ShareLinksRow() {
  const openTab = useOpenTab();
  const active = useShareLinks().data?.filter(({ status }) => status === 'active').length ?? 0;
  return (
    <Row
      icon="link"
      title="Share links"
      value={active > 0 ? `${active} active` : undefined}
      onPress={() => openTab('ShareLinks')}
    />
  );
}
