import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useRole } from '@/store/session';

import { KIND_ROWS } from '../kind-rows';
import { closeExplanation, promptForNotifications, usePermissionStore } from '../permission';

/** Our own explanation, before the system's prompt, which can be shown only once. */
export function PermissionSheet() {
  const open = usePermissionStore((now) => now.explaining);
  // The brief's notification starts off, so allowing them does not bring it.
  const rows = KIND_ROWS[useRole() ?? 'candidate'].filter(({ kind }) => kind !== 'brief');
  return (
    <Sheet
      open={open}
      onClose={closeExplanation}
      title="Turn on notifications?"
      subtitle="You choose which ones in your profile."
      footer={
        <>
          <Button label="Turn on notifications" size="large" onPress={promptForNotifications} />
          <Button label="Not now" variant="plain" onPress={closeExplanation} />
        </>
      }
    >
      {rows.map(({ kind, ...row }) => (
        <Row key={kind} {...row} />
      ))}
    </Sheet>
  );
}
