import { countOf } from '@hjs/domain/format/words';
import { useNavigation } from '@react-navigation/native';

import { useConversations, useUnreadCount } from '@/api/conversations';
import { pagedItems } from '@/api/paging';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { NotificationsOffBanner } from '@/features/notifications/components/NotificationsOffBanner';
import { useRole } from '@/store/session';

import { ConversationCard } from '../components/ConversationCard';

const WORDS = {
  candidate: { subtitle: 'Chats with recruiters', empty: 'Recruiters who invite you appear here.' },
  recruiter: {
    subtitle: 'Chats with candidates',
    empty: 'Candidates who accept your invite appear here.',
  },
};

export function InboxScreen() {
  const navigation = useNavigation();
  const role = useRole() ?? 'candidate';
  const query = useConversations();
  const unread = useUnreadCount();
  const items = pagedItems(query.data);
  const subtitle = unread > 0 ? countOf(unread, 'unread message') : WORDS[role].subtitle;

  return (
    <Screen
      header={<TabHeader icon="chatbubbles" title="Inbox" subtitle={subtitle} />}
      scroll={false}
    >
      <QueryList
        query={query}
        items={items}
        keyOf={({ id }) => id}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        header={
          <>
            {role === 'recruiter' && (
              <Button
                label="Invite candidate"
                icon="person-add"
                onPress={() => navigation.navigate('InviteCandidate')}
              />
            )}
            {items?.[0] && <NotificationsOffBanner />}
          </>
        }
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No conversations yet"
            message={WORDS[role].empty}
          />
        }
      />
    </Screen>
  );
}
