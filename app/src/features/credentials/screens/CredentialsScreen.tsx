import { useNavigation } from '@react-navigation/native';

import { useCredentials } from '@/api/credentials';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { NotificationsOffBanner } from '@/features/notifications/components/NotificationsOffBanner';
import { ShareLinksRow } from '@/features/share-links/components/ShareLinksRow';
import { useToday } from '@/hooks/useToday';

import { CredentialCard } from '../components/CredentialCard';
import { RemindersOffBanner } from '../components/RemindersOffBanner';
import { YearAhead } from '../components/YearAhead';
import { useIsReminded } from '../hooks/useIsReminded';
import { walletSummary } from '../wording';

export function CredentialsScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const isReminded = useIsReminded();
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
              {isReminded ? <NotificationsOffBanner /> : <RemindersOffBanner />}
              <YearAhead credentials={credentials} today={today} />
            </>
          )
        }
        footer={hasAny && <ShareLinksRow />}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title="No credentials yet"
            message="Add your licenses and certifications, and we will remind you before each one expires."
            action={{ label: 'Add your first one', onPress: add }}
          />
        }
      />
    </Screen>
  );
}
