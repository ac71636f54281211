import type { ApplyInput } from '@hjs/domain/schemas/application';
import type { Job } from '@hjs/domain/schemas/job';
import { useRef } from 'react';

import { useApply } from '@/api/apply';
import { errorMessage } from '@/api/errors';
import { toast } from '@/components/feedback/toast';
import { haptics } from '@/device/haptics';
import { randomId } from '@/device/random-id';
import { useOpenTab } from '@/routes/useOpenTab';

import { finishApplying, useApplyStore } from '../apply-store';
import type { ApplyOffer } from './useApplyChoices';

export function useSendApplication(job: Job) {
  const apply = useApply();
  const openTab = useOpenTab();
  const attempt = useRef({ choices: '', clientId: '' });

  /** Trying again is the same application only while it would send the same things. */
  function inputFor({ choices }: ApplyOffer): ApplyInput {
    const key = JSON.stringify(choices);
    if (attempt.current.choices !== key) attempt.current = { choices: key, clientId: randomId() };
    return { ...choices, jobId: job.id, clientId: attempt.current.clientId };
  }

  /** The user may have closed the sheet while it waited, and is then told by a toast. */
  const isStillShown = () => {
    const state = useApplyStore.getState();
    return state.isOpen && state.job?.id === job.id;
  };

  async function send(offer: ApplyOffer) {
    try {
      const { id } = await apply.mutateAsync(inputFor(offer));
      offer.remember();
      haptics.success();
      if (isStillShown()) {
        finishApplying(id);
        openTab('Tracker');
      } else {
        toast.success(`Application sent: ${job.title}`);
      }
    } catch (error) {
      if (!isStillShown()) toast.error(`${job.title}: ${errorMessage(error)}`);
    }
  }

  return {
    send,
    isPending: apply.isPending,
    error: apply.error,
    clientId: apply.variables?.clientId,
  };
}
