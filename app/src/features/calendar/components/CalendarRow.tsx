import { useState } from 'react';

import { Row } from '@/components/ui/Row';

import { CalendarSheet } from './CalendarSheet';

export function CalendarRow() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="calendar"
        title="Add dates to my calendar"
        subtitle="Expiry dates and interviews"
        onPress={() => setOpen(true)}
      />
      {open && <CalendarSheet onClose={() => setOpen(false)} />}
    </>
  );
}
