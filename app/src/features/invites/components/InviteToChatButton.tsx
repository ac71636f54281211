import { useApplicantChats, useInviteApplicant } from '@/api/invites';
import { Banner } from '@/components/feedback/Banner';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { OpenConversationButton } from '@/features/conversations/components/OpenConversationButton';

interface InviteToChatButtonProps {
  applicationId: string;
  jobId: string;
  name: string;
}

export function InviteToChatButton({ applicationId, jobId, name }: InviteToChatButtonProps) {
  const chat = useApplicantChats(jobId).data?.items.find(
    (one) => one.applicationId === applicationId,
  );
  const invite = useInviteApplicant();
  // Rows are recycled, so the mutation may be another applicant's.
  const mine = invite.variables === applicationId;

  if (chat?.conversationId) {
    return (
      <OpenConversationButton
        id={chat.conversationId}
        label="Message"
        aria-label={`Message ${name}`}
      />
    );
  }
  if (chat)
    return <Banner quiet icon="mail" message="Invited to chat. Waiting for them to accept." />;
  return (
    <Button
      label="Invite to chat"
      aria-label={`Invite to chat: ${name}`}
      icon="chatbubble-outline"
      variant="secondary"
      loading={mine && invite.isPending}
      onPress={() => invite.mutate(applicationId, { onError: toast.error })}
    />
  );
}
