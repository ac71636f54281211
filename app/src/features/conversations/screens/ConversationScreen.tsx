import { joinWithDots } from '@hjs/domain/format/words';
import type { Conversation } from '@hjs/domain/schemas/conversation';
import { useEffect } from 'react';

import { useConversation, useThread } from '@/api/conversations';
import { hasCode } from '@/api/errors';
import { EmptyState } from '@/components/feedback/EmptyState';
import { MissingData, StaleNotice } from '@/components/feedback/QueryView';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { notifier } from '@/device/notifications';
import { ReportOrBlockButton } from '@/features/moderation/components/ReportOrBlockButton';
import { askForNotifications } from '@/features/notifications/permission';
import type { ScreenProps } from '@/routes/routes';
import { useRole } from '@/store/session';

import { ApplicationLink } from '../components/ApplicationLink';
import { Composer } from '../components/Composer';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { MessageList } from '../components/MessageList';
import { partnerName } from '../wording';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { id } = route.params;
  const query = useConversation(id);
  const thread = useThread(id);
  const conversation = hasCode(query.error, 'not_found') ? undefined : query.data;
  // Before the keyboard is up, not in mid-sentence. In a browser the Inbox's banner is enough.
  useEffect(() => {
    if (notifier.isPhone) askForNotifications();
  }, []);

  if (!conversation) {
    return (
      <Screen header={<DetailHeader title="Conversation" />}>
        <MissingData query={query} />
      </Screen>
    );
  }
  if (!conversation.partner) {
    return (
      <Screen header={<Header conversation={conversation} />}>
        <EmptyState
          icon="person-remove-outline"
          title="This person is no longer available"
          message="The conversation is closed, and its messages are not shown."
        />
      </Screen>
    );
  }

  const notice = thread.data ? (
    <EmptyState
      icon="chatbubbles-outline"
      title="No messages yet"
      message={`Say hello. Only you and ${conversation.partner.name} are in this conversation.`}
    />
  ) : (
    <MissingData query={thread} />
  );
  return (
    <Screen
      header={<Header conversation={conversation} />}
      scroll={false}
      footer={
        <>
          {thread.data && <StaleNotice query={thread} />}
          <ConnectionNotice />
          <Composer conversationId={id} />
        </>
      }
    >
      {conversation.application && <ApplicationLink {...conversation.application} />}
      <MessageList key={id} conversation={conversation} thread={thread.data} notice={notice} />
    </Screen>
  );
}

function Header({ conversation }: { conversation: Conversation }) {
  const { id, job, partner } = conversation;
  const isCandidate = useRole() === 'candidate';
  return (
    <DetailHeader
      title={partnerName(conversation)}
      subtitle={joinWithDots([partner?.organization, job?.title])}
      actions={
        isCandidate &&
        partner && (
          <ReportOrBlockButton
            recruiter={partner}
            about={{ conversationId: id }}
            inHeader={{ jobId: job?.id }}
          />
        )
      }
    />
  );
}
