import { useNavigation } from '@react-navigation/native';

import { useApplicationChat } from '@/api/invites';
import { Banner } from '@/components/feedback/Banner';
import { OpenConversationButton } from '@/features/conversations/components/OpenConversationButton';

/** On a candidate's application: its recruiter's invite, and once accepted the conversation. */
export function PendingInvite({ applicationId }: { applicationId: string }) {
  const navigation = useNavigation();
  const { invite, conversationId } = useApplicationChat(applicationId).data ?? {};
  if (conversationId)
    return <OpenConversationButton id={conversationId} label="Message recruiter" />;
  if (!invite) return null;
  return (
    <Banner
      icon="chatbubbles"
      message={`${invite.from} invited you to chat.`}
      action={{
        label: 'Accept',
        onPress: () => navigation.navigate('Invite', { token: invite.token }),
      }}
    />
  );
}
