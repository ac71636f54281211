import { Banner } from '@/components/feedback/Banner';

import { useConnection } from '../connection';

/** Says so when the server answers but chat cannot connect, as on some guest Wi-Fi. */
export function ConnectionNotice() {
  const connection = useConnection();
  if (connection.state === 'retrying') return <Banner icon="sync" message="Connecting…" />;
  if (connection.state !== 'stalled') return null;
  return (
    <Banner
      tone="amber"
      message="Chat can't connect, so messages wait to be sent. This network may block it."
      action={{ label: 'Retry', onPress: connection.retry }}
    />
  );
}
