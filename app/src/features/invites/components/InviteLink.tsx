import { formatDate } from '@hjs/domain/format/dates';
import { localDate } from '@hjs/domain/rules/calendar';
import type { CreatedInvite } from '@hjs/domain/schemas/invite';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/feedback/Banner';
import { copyLink } from '@/components/feedback/copy-link';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/device/time-zone';
import { colors } from '@/theme/tokens';

interface InviteLinkProps {
  invite: CreatedInvite;
  email: string;
  wantedEmail: boolean;
}

/** The one sight of a new invite's link: the server keeps only its hash. */
export function InviteLink({ invite, email, wantedEmail }: InviteLinkProps) {
  const navigation = useNavigation();
  const lastDay = localDate(new Date(invite.expiresAt), useTimeZone());
  return (
    <Screen
      header={<DetailHeader title="Invite ready" />}
      footer={<Button label="Done" size="large" onPress={() => navigation.goBack()} />}
    >
      {invite.emailed && <Banner tone="green" message={`Emailed to ${email}`} />}
      {!invite.emailed && wantedEmail && (
        <Banner
          tone="amber"
          message="The email could not be sent. Copy the link and send it yourself."
        />
      )}
      <Card>
        <Text selectable color={colors.brand}>
          {invite.url}
        </Text>
        <Text variant="detail" color={colors.secondary}>
          It works once, until {formatDate(lastDay)}, and is not shown again.
        </Text>
        <Button
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          onPress={() => void copyLink(invite.url)}
        />
      </Card>
    </Screen>
  );
}
