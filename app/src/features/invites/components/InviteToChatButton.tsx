import { useApplicantChats, useInviteApplicant } from '@/api/invites';
import { toast } from '@/components/feedback/toast';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { OpenConversationButton } from '@/features/chat/components/OpenConversationButton';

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
  const known = chat ?? (mine ? invite.data : undefined);

  if (known?.conversationId) {
    return (
      <OpenConversationButton
        id={known.conversationId}
        label="Message"
        aria-label={`Message ${name}`}
        size="small"
      />
    );
  }
  if (known) return <Badge tone="blue" icon="mail" label="Invited to chat" />;
  return (
    <Button
      label="Invite to chat"
      aria-label={`Invite to chat: ${name}`}
      icon="chatbubble-outline"
      variant="secondary"
      size="small"
      loading={mine && invite.isPending}
      onPress={() => invite.mutate(applicationId, { onError: toast.error })}
    />
  );
}
