import { isStateLicensed, professionShortLabel } from '@hjs/domain/catalog/professions';
import { stateName } from '@hjs/domain/catalog/states';
import { coveredStates } from '@hjs/domain/rules/license';
import type { EmptyCause } from '@hjs/domain/schemas/feed';
import { useNavigation } from '@react-navigation/native';

import { useEditableNotificationSettings } from '@/api/notifications';
import { useProfile } from '@/api/profile';
import { EmptyState } from '@/components/feedback/EmptyState';
import { toast } from '@/components/feedback/toast';
import { askForNotifications } from '@/features/notifications/permission';

export function EmptyBrief({ cause }: { cause: EmptyCause | null }) {
  const navigation = useNavigation();
  const states = isStateLicensed(useProfile().profession) ? 'license state' : 'states';
  if (cause === 'no_jobs') return <NoJobsForRole />;
  if (cause === 'preferences') {
    return (
      <EmptyState
        icon="sparkles-outline"
        title="No matches today."
        message={`No open job matches your ${states} and preferences closely enough.`}
        action={{ label: 'Widen preferences', onPress: () => navigation.navigate('Preferences') }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="No matches left"
      message="You applied to or hid every job that matches, or your rules hide it."
      action={{ label: 'See what is hidden', onPress: () => navigation.navigate('BriefRules') }}
    />
  );
}

/** No change of preferences can help, so it offers the morning notification. */
function NoJobsForRole() {
  const profile = useProfile();
  const { query, change } = useEditableNotificationSettings(toast.error);
  const [state, ...others] = coveredStates(profile);
  const where = state && others.length === 0 ? stateName(state) : 'your states';
  const willBeTold = query.data?.kinds.brief === true;
  const tellMe = () => {
    change({ kinds: { brief: true } });
    askForNotifications();
  };
  return (
    <EmptyState
      icon={willBeTold ? 'notifications-outline' : 'hourglass-outline'}
      title={`No open ${professionShortLabel(profile.profession)} jobs in ${where}`}
      message={
        willBeTold
          ? 'You will get a notification the morning after one that fits is posted.'
          : 'None is posted right now, so wider preferences would not help.'
      }
      action={willBeTold ? undefined : { label: 'Tell me when one comes', onPress: tellMe }}
    />
  );
}
