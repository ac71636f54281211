import { CREDENTIAL_STATUS_TONES, expiryPhrase } from '@hjs/domain/format/credential';
import { dateParts } from '@hjs/domain/format/dates';
import { addDays } from '@hjs/domain/rules/calendar';
import { EXPIRING_WITHIN_DAYS } from '@hjs/domain/rules/credential-status';
import { StyleSheet, View } from 'react-native';

import type { WalletCredential } from '@/api/credentials';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { blue, colors, radii, space, tones } from '@/theme/tokens';

import { LABEL_WIDTH, placeLabels, withinYear, YEAR_DAYS } from '../year-ahead';

const DOT = 16;
/** The picture has a fixed width, and the list below says all that it does. */
const LABEL_SCALE = 1.3;

const percent = (share: number) => `${share * 100}%` as const;
const colorOf = ({ status }: WalletCredential) => tones[CREDENTIAL_STATUS_TONES[status]].text;

/** At either end of the bar a label cannot be centered on its dot, so it leans toward it. */
function sideOf(start: number) {
  if (start === 0) return 'flex-start';
  return start === 1 - LABEL_WIDTH ? 'flex-end' : 'center';
}

interface YearAheadProps {
  credentials: WalletCredential[];
  today: string;
}

/** The coming expiry dates as dots on a bar, whose first 60 days are amber. */
export function YearAhead({ credentials, today }: YearAheadProps) {
  const coming = withinYear(credentials);
  const spoken = coming.map(({ name, expiresOn }) => `${name} ${expiryPhrase(expiresOn, today)}`);
  const midMonth = `${today.slice(0, 8)}15`;
  const months = [3, 6, 9, 12].map((ahead) => dateParts(addDays(midMonth, ahead * 30)).month);
  return (
    <Card contentStyle={styles.card}>
      <Text heading={2} variant="label" weight="700">
        Next 12 months
      </Text>
      {coming.length === 0 ? (
        <Text variant="detail" color={colors.secondary}>
          No expiry date falls in the next 12 months.
        </Text>
      ) : (
        <View accessible role="img" aria-label={spoken.join('; ')}>
          <View style={styles.row}>
            {placeLabels(coming).map(({ first, others, gap, start }) => (
              <View
                key={first.id}
                style={[styles.label, { marginLeft: percent(gap), justifyContent: sideOf(start) }]}
              >
                {[first.name, others > 0 && `\u00A0+${others}`]
                  .filter(Boolean)
                  .map((part, index) => (
                    <Text
                      key={index}
                      variant="pill"
                      color={colorOf(first)}
                      numberOfLines={1}
                      maxFontSizeMultiplier={LABEL_SCALE}
                      style={{ flexShrink: index === 0 ? 1 : 0 }}
                    >
                      {part}
                    </Text>
                  ))}
              </View>
            ))}
          </View>
          <View style={styles.bar}>
            <View style={styles.soon} />
            {coming.map((one) => (
              <View
                key={one.id}
                style={[
                  styles.dot,
                  { left: percent(one.daysLeft / YEAR_DAYS), backgroundColor: colorOf(one) },
                ]}
              />
            ))}
          </View>
          <View style={[styles.row, styles.axis]}>
            {['Today', ...months].map((month) => (
              <Text
                key={month}
                variant="caption"
                color={colors.caption}
                maxFontSizeMultiplier={LABEL_SCALE}
              >
                {month}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  row: { flexDirection: 'row' },
  label: { width: percent(LABEL_WIDTH), flexDirection: 'row' },
  bar: { height: 8, marginVertical: 6, borderRadius: radii.pill, backgroundColor: blue[100] },
  soon: {
    width: percent(EXPIRING_WITHIN_DAYS / YEAR_DAYS),
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  dot: {
    position: 'absolute',
    top: 4 - DOT / 2,
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  axis: { justifyContent: 'space-between' },
});
