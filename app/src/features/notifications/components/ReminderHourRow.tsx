import { formatHour } from '@hjs/domain/format/reminder';
import { usualReminderHour } from '@hjs/domain/rules/reminders';
import { useState } from 'react';

import { useMe } from '@/api/account';
import type { Option } from '@/components/ui/choices';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Row } from '@/components/ui/Row';

const AUTOMATIC = 'automatic';
const HOURS = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: formatHour(hour) }));

interface ReminderHourRowProps {
  /** Null follows the user's shifts. */
  hour: number | null;
  onChange: (hour: number | null) => void;
}

export function ReminderHourRow({ hour, onChange }: ReminderHourRowProps) {
  const [open, setOpen] = useState(false);
  const usual = usualReminderHour(useMe().profile?.shifts ?? []);
  const options: Option<number | typeof AUTOMATIC>[] = [
    { value: AUTOMATIC, label: 'Follow my shifts', detail: `Now ${formatHour(usual)}` },
    ...HOURS,
  ];
  return (
    <>
      <Row
        icon="time"
        title="Reminder time"
        subtitle={hour === null ? 'Follows your shifts' : 'In your time zone'}
        value={formatHour(hour ?? usual)}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Reminder time"
        options={options}
        value={hour ?? AUTOMATIC}
        onChange={(chosen: number | typeof AUTOMATIC) =>
          onChange(chosen === AUTOMATIC ? null : chosen)
        }
      />
    </>
  );
}
