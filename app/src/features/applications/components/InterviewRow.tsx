import {
  applicationEmployer,
  applicationTitle,
  INTERVIEW_TYPE_LABELS,
} from '@hjs/domain/format/application';
import { dateParts, formatTime } from '@hjs/domain/format/dates';
import { localDate } from '@hjs/domain/rules/calendar';
import type { Application, Interview } from '@hjs/domain/schemas/application';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowContent, rowStyle } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTimeZone } from '@/device/time-zone';
import { colors, radii, space, tones } from '@/theme/tokens';

import { readPlace } from '../meeting-link';

interface InterviewRowProps {
  interview: Interview;
  /** Where the screen does not name it already. */
  application?: Application;
  onPress: () => void;
}

export function InterviewRow({ interview, application, onPress }: InterviewRowProps) {
  const { startsAt, type, where, notes } = interview;
  const timeZone = useTimeZone();
  const { weekday, month, day } = dateParts(localDate(new Date(startsAt), timeZone));
  const when = `${weekday} ${formatTime(startsAt, timeZone)} · ${INTERVIEW_TYPE_LABELS[type]}`;
  const place = where && readPlace(where).text;
  const lines = application
    ? [applicationTitle(application), applicationEmployer(application), when, place]
    : [when, place, notes];
  const [first = when, ...rest] = lines.flatMap((line) => line ?? []);
  return (
    <Touchable feedback="dim" onPress={onPress} style={rowStyle}>
      <View style={styles.tile}>
        <Text variant="pill" color={tones.blue.text} style={styles.month}>
          {month}
        </Text>
        <Text variant="h3" color={tones.blue.text}>
          {day}
        </Text>
      </View>
      <RowContent title={first} subtitle={rest.join('\n')} />
      <Icon name="chevron-forward" size={18} color={colors.caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    minHeight: 56,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: tones.blue.fill,
  },
  month: { textTransform: 'uppercase' },
});
