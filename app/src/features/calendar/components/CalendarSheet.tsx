import { Linking, Platform } from 'react-native';

import { useCalendarLink, useSetCalendarLink } from '@/api/calendar';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/feedback/Banner';
import { confirm } from '@/components/feedback/confirm';
import { copyLink } from '@/components/feedback/copy-link';
import { QueryView } from '@/components/feedback/QueryView';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SharingPausedBanner } from '@/features/share-links/components/SharingPausedBanner';
import { colors } from '@/theme/tokens';

const subscribe = (url: string) =>
  void Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
    toast.error('No calendar opened. Copy the link and add it there.'),
  );

/** Creates, offers and revokes the link that a calendar subscribes to. */
export function CalendarSheet({ onClose }: { onClose: () => void }) {
  const query = useCalendarLink();
  const change = useSetCalendarLink();
  const link = query.data?.link;

  async function revoke() {
    const agreed = await confirm({
      title: 'Revoke your calendar link?',
      message: 'It stops working at once. A calendar may keep its copy until you remove it there.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (!agreed) return;
    await change.mutateAsync(false).then(
      () => toast.success('Calendar link revoked'),
      (error: unknown) => toast.error(`The link may still work. ${errorMessage(error)}`),
    );
  }

  const footer = link ? (
    <>
      {/* Android's own calendar subscribes to nothing. */}
      {Platform.OS !== 'android' && (
        <Button label="Open in my calendar" size="large" onPress={() => subscribe(link.url)} />
      )}
      <Button label="Copy link" variant="secondary" onPress={() => void copyLink(link.url)} />
    </>
  ) : (
    link === null && (
      <Button
        label="Create calendar link"
        size="large"
        loading={change.isPending}
        onPress={() => change.mutate(true, { onError: toast.error })}
      />
    )
  );

  return (
    <Sheet open title="Calendar link" onClose={onClose} footer={footer}>
      <Text variant="small" color={colors.secondary}>
        Your calendar shows each expiry date with four alarms, and each interview with its job and
        place. Anyone with the link sees these, but no license numbers or notes.
      </Text>
      <Banner
        quiet
        message="Some calendars ignore a subscription's alarms, and some take a day to show a change. Keep the app's reminders on."
      />
      <QueryView query={query} skeleton={<></>}>
        {() =>
          link && (
            <>
              <SharingPausedBanner of={link.id} effect="Your calendar gets no dates for now." />
              <Text variant="detail" selectable>
                {link.url}
              </Text>
              <Text variant="caption" color={colors.caption}>
                For Google Calendar, add it on a computer: Other calendars, then From URL.
              </Text>
              <Button
                label="Revoke link"
                variant="destructiveSoft"
                size="small"
                loading={change.isPending}
                onPress={() => void revoke()}
              />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
