import { changedTerms } from '@hjs/domain/format/application';
import { jobTerms, seenTerms, type ApplyInput } from '@hjs/domain/schemas/application';
import type { JobSummary } from '@hjs/domain/schemas/job';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useApplications } from '@/api/applications';
import { useApply } from '@/api/apply';
import { errorMessage, hasCode } from '@/api/errors';
import { toast } from '@/components/feedback/toast';
import { haptics } from '@/device/haptics';
import { randomId } from '@/device/random-id';
import { useOpenTab } from '@/routes/useOpenTab';

import { closeApplySheet, openApplySheet, pointOut, useApplyStore } from '../apply-store';
import type { ApplyOffer } from './useApplyChoices';

export function useSendApplication(job: JobSummary) {
  const apply = useApply();
  const openTab = useOpenTab();
  const attempt = useRef({ choices: '', clientId: '' });
  const [changes, setChanges] = useState<ReturnType<typeof changedTerms>>([]);

  /** Trying again is the same application only while it would send the same things. */
  function inputFor({ choices }: ApplyOffer): ApplyInput {
    const key = JSON.stringify(choices);
    if (attempt.current.choices !== key) attempt.current = { choices: key, clientId: randomId() };
    const { clientId } = attempt.current;
    return { ...choices, jobId: job.id, seenTerms: seenTerms.parse(job), clientId };
  }

  /** The user may have closed the sheet while it waited, and is then told by a toast. */
  const isStillShown = () => {
    const state = useApplyStore.getState();
    return state.isOpen && state.job?.id === job.id;
  };

  function finish(id: string) {
    haptics.success();
    if (!isStillShown()) {
      toast.success(`Application sent: ${job.title}`);
      return;
    }
    closeApplySheet();
    pointOut(id);
    openTab('Tracker');
  }

  // An application whose answer was lost shows up in the list once the connection is back.
  const lostId = apply.isError ? apply.variables.clientId : undefined;
  const arrivedId = useApplications().data?.items.find(({ clientId }) => clientId === lostId)?.id;
  const onArrived = useEffectEvent(finish);
  useEffect(() => {
    if (arrivedId) onArrived(arrivedId);
  }, [arrivedId]);

  async function send(offer: ApplyOffer) {
    try {
      const { id } = await apply.mutateAsync(inputFor(offer));
      offer.remember();
      finish(id);
    } catch (error) {
      if (!isStillShown()) toast.error(`${job.title}: ${errorMessage(error)}`);
      else if (hasCode(error, 'terms_changed')) {
        const terms = jobTerms.parse(error.details.terms);
        setChanges(changedTerms(job, terms));
        openApplySheet({ ...job, ...terms });
      }
    }
  }

  return {
    send,
    /** What had changed in the job when it was last sent. Sending again accepts it. */
    changes,
    isPending: apply.isPending,
    error: hasCode(apply.error, 'terms_changed') ? null : apply.error,
    clientId: apply.variables?.clientId,
  };
}
