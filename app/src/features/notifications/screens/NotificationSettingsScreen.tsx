import { useMe } from '@/api/account';
import { useEditableNotificationSettings } from '@/api/notifications';
import { Banner } from '@/components/feedback/Banner';
import { QueryView } from '@/components/feedback/QueryView';
import { toast } from '@/components/feedback/toast';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ToggleRow } from '@/components/ui/ToggleRow';

import { NotificationsOffBanner } from '../components/NotificationsOffBanner';
import { ReminderHourRow } from '../components/ReminderHourRow';
import { KIND_ROWS } from '../kind-rows';

export function NotificationSettingsScreen() {
  const { role, email: address } = useMe().user;
  const { query, change } = useEditableNotificationSettings(toast.error);
  const isCandidate = role === 'candidate';

  return (
    <Screen header={<DetailHeader title="Notifications" />}>
      <NotificationsOffBanner />
      <QueryView query={query}>
        {({ kinds, email, reminderHour }) => (
          <>
            <SectionLabel>Notify me about</SectionLabel>
            <Card>
              {KIND_ROWS[role].map(({ kind, ...row }) => (
                <ToggleRow
                  key={kind}
                  {...row}
                  value={kinds[kind]}
                  onChange={(on) => change({ kinds: { [kind]: on } })}
                />
              ))}
            </Card>
            <SectionLabel>Delivery</SectionLabel>
            <Card>
              {isCandidate && (
                <ReminderHourRow
                  hour={reminderHour}
                  onChange={(hour) => change({ reminderHour: hour })}
                />
              )}
              <ToggleRow
                icon="mail"
                title="Email"
                subtitle={`${isCandidate ? 'Reminders and unread' : 'Unread'} replies, to ${address}`}
                value={email}
                onChange={(on) => change({ email: on })}
              />
            </Card>
            {isCandidate && !email && !kinds.credential_expiry && (
              <Banner tone="amber" message="You won't be reminded before a credential expires." />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
