import type { Job } from '@hjs/domain/schemas/job';

import { useConversationWith } from '@/api/conversations';

import { OpenConversationButton } from './OpenConversationButton';

/** Only a recruiter can start a conversation, so this shows only where there is one. */
export function MessageRecruiterButton({ job }: { job: Pick<Job, 'recruiterId'> }) {
  const conversation = useConversationWith(job.recruiterId);
  if (!conversation?.partner) return null;
  return <OpenConversationButton id={conversation.id} label="Message recruiter" />;
}
