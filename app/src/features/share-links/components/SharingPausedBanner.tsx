import { useMe, useResumeSharing } from '@/api/account';
import { Banner } from '@/components/feedback/Banner';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';

/** Shown while a restore has paused anything, or with `of`, that one application or link. */
export function SharingPausedBanner({ of, effect }: { of?: string; effect?: string }) {
  const { pausedShares = [] } = useMe();
  const resumption = useResumeSharing();
  if (!pausedShares.some((id) => of === undefined || id === of)) return null;

  async function resume() {
    const agreed = await confirm({
      title: 'Resume all sharing?',
      message:
        'Your links will work again, and recruiters will see what you sent them. ' +
        'A link that you recently revoked, or an application that you withdrew, may be back. ' +
        'Check Share links and your Tracker first.',
      confirmLabel: 'Resume sharing',
      cancelLabel: 'Not now',
    });
    if (!agreed) return;
    await resumption.mutateAsync().then(() => toast.success('Sharing resumed'), toast.error);
  }

  const paused =
    of === undefined
      ? 'Your earlier links and what you sent to recruiters are paused.'
      : "The recruiter can't see your resume, experience or credentials for now.";
  return (
    <Banner
      tone="amber"
      icon="pause-circle"
      message={`This service was restored from a backup. ${effect ?? paused}`}
      // Not "Resume", which in this app is a document.
      action={{ label: 'Unpause', onPress: () => void resume() }}
    />
  );
}
