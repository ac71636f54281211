import { countOf } from '@hjs/domain/format/words';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConversations, useUnreadCount } from '@/api/conversations';
import { useReceivedInvites, useSentInvites } from '@/api/invites';
import { pagedItems } from '@/api/paging';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { NotificationsOffBanner } from '@/features/notifications/components/NotificationsOffBanner';
import { useRole } from '@/store/session';
import { space } from '@/theme/tokens';

import { ConnectionNotice } from '../components/ConnectionNotice';
import { ConversationCard } from '../components/ConversationCard';
import { ReceivedInviteCard, SentInviteCard } from '../components/InviteCards';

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
  const unread = useUnreadCount();
  const [showsInvites, setShowsInvites] = useState(false);
  const subtitle = unread > 0 ? countOf(unread, 'unread message') : WORDS[role].subtitle;

  return (
    <Screen
      header={<TabHeader icon="chatbubbles" title="Inbox" subtitle={subtitle} />}
      scroll={false}
    >
      {role === 'recruiter' && (
        <View style={styles.controls}>
          <Button
            label="Invite candidate"
            icon="person-add"
            onPress={() => navigation.navigate('InviteCandidate')}
          />
          <View role="radiogroup" aria-label="Show" style={styles.chips}>
            <Chip
              kind="radio"
              label="Chats"
              selected={!showsInvites}
              onPress={() => setShowsInvites(false)}
            />
            <Chip
              kind="radio"
              label="Waiting invites"
              selected={showsInvites}
              onPress={() => setShowsInvites(true)}
            />
          </View>
        </View>
      )}
      {showsInvites ? <SentInvites /> : <Chats emptyMessage={WORDS[role].empty} />}
    </Screen>
  );
}

function Chats({ emptyMessage }: { emptyMessage: string }) {
  const query = useConversations();
  const items = pagedItems(query.data);
  const invites = useReceivedInvites();
  return (
    <QueryList
      query={query}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(conversation) => <ConversationCard conversation={conversation} />}
      header={
        <>
          <ConnectionNotice />
          {items?.[0] && <NotificationsOffBanner />}
          {invites.map((invite) => (
            <ReceivedInviteCard key={invite.id} invite={invite} />
          ))}
        </>
      }
      empty={
        invites.length === 0 && (
          <EmptyState
            icon="chatbubbles-outline"
            title="No conversations yet"
            message={emptyMessage}
          />
        )
      }
    />
  );
}

function SentInvites() {
  const query = useSentInvites();
  return (
    <QueryList
      query={query}
      items={pagedItems(query.data)}
      keyOf={({ id }) => id}
      renderItem={(invite) => <SentInviteCard invite={invite} />}
      empty={
        <EmptyState
          icon="mail-outline"
          title="No invites are waiting"
          message="An invite stays here until it is accepted, cancelled or expired."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
