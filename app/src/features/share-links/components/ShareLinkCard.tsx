import { credentialTitle } from '@hjs/domain/format/credential';
import { formatDate, formatMoment } from '@hjs/domain/format/dates';
import { countOf } from '@hjs/domain/format/words';
import { localDate } from '@hjs/domain/rules/calendar';
import type { ShareLink } from '@hjs/domain/schemas/share-link';
import { StyleSheet, View } from 'react-native';

import type { ListedCredential } from '@/api/credentials';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/device/time-zone';
import { colors, space } from '@/theme/tokens';

import { offerLink } from '../offer-link';

const BADGES = {
  active: { label: 'Active', tone: 'green', icon: 'link' },
  paused: { label: 'Paused', tone: 'amber', icon: 'pause' },
  expired: { label: 'Expired', tone: 'gray', icon: 'time' },
  ended: { label: 'Ended', tone: 'gray', icon: 'trash' },
  revoked: { label: 'Revoked', tone: 'gray', icon: 'ban' },
} as const;

const dayOf = (moment: string, timeZone: string) =>
  formatDate(localDate(new Date(moment), timeZone));

function lifetime({ status, expiresAt, revokedAt }: ShareLink, timeZone: string) {
  if (revokedAt !== null) return `Revoked ${dayOf(revokedAt, timeZone)}`;
  if (status === 'ended') return 'Ended when its last credential was deleted';
  if (expiresAt === null) {
    return status === 'paused' ? 'Works again once you resume' : 'Works until you revoke it';
  }
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${formatMoment(expiresAt, timeZone)}`;
}

function contents({ credentialIds }: ShareLink, wallet: ListedCredential[] | undefined) {
  if (!wallet) return countOf(credentialIds.length, 'credential');
  const shown = wallet.filter(({ id }) => credentialIds.includes(id));
  return shown.map(credentialTitle).join(', ') || 'Deleted credentials';
}

interface ShareLinkCardProps {
  link: ShareLink;
  wallet: ListedCredential[] | undefined;
  revoking: boolean;
  onRevoke: () => void;
}

export function ShareLinkCard({ link, wallet, revoking, onRevoke }: ShareLinkCardProps) {
  const title = contents(link, wallet);
  const timeZone = useTimeZone();
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="title" style={styles.grow}>
          {title}
        </Text>
        <Badge {...BADGES[link.status]} />
      </View>
      <Text variant="detail" color={colors.secondary}>
        {`Created ${dayOf(link.createdAt, timeZone)} · ${countOf(link.viewCount, 'view')}\n${lifetime(link, timeZone)}`}
      </Text>
      {(link.status === 'active' || link.status === 'paused') && (
        <>
          <Text variant="caption" color={colors.caption} selectable>
            {link.url}
          </Text>
          <View style={styles.row}>
            {link.status === 'active' && (
              <Button
                label="Send"
                aria-label={`Send the link to ${title}`}
                variant="secondary"
                size="small"
                style={styles.grow}
                onPress={() => void offerLink(link.url)}
              />
            )}
            <Button
              label="Revoke"
              aria-label={`Revoke the link to ${title}`}
              variant="destructiveSoft"
              size="small"
              style={styles.grow}
              loading={revoking}
              onPress={onRevoke}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
