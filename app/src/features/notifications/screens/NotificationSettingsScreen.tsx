import { useMe } from '@/api/account';
import { useEditableNotificationSettings } from '@/api/notifications';
import { QueryView } from '@/components/feedback/QueryView';
import { toast } from '@/components/feedback/toast';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ToggleRow } from '@/components/ui/ToggleRow';

import { ExpiryAlertsBanner } from '../components/ExpiryAlertsBanner';
import { NotificationsOffBanner } from '../components/NotificationsOffBanner';
import { ReminderHourRow } from '../components/ReminderHourRow';
import { EMAILED, KIND_ROWS } from '../kind-rows';

export function NotificationSettingsScreen() {
  const { role, email: address } = useMe().user;
  const { query, change } = useEditableNotificationSettings(toast.error);
  const isCandidate = role === 'candidate';
  const emailed = EMAILED[role];

  return (
    <Screen header={<DetailHeader title="Notifications" />}>
      <NotificationsOffBanner />
      {isCandidate && <ExpiryAlertsBanner inSettings />}
      <QueryView query={query}>
        {({ kinds, email, reminderHour }) => (
          <>
            <SectionLabel>Notify me about</SectionLabel>
            <Card>
              {KIND_ROWS[role].map(({ kind, ...row }) => (
                <ToggleRow
                  key={kind}
                  {...row}
                  subtitle={
                    email && emailed[kind] && !kinds[kind]
                      ? `You still get ${emailed[kind]} by email, unless you turn that off below`
                      : row.subtitle
                  }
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
                subtitle={`To ${address}: ${Object.values(emailed).join(', ')}`}
                value={email}
                onChange={(on) => change({ email: on })}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
