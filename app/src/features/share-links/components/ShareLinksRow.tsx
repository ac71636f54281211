import { useShareLinks } from '@/api/share-links';
import { Row } from '@/components/ui/Row';
import { useOpenTab } from '@/routes/useOpenTab';

export function ShareLinksRow() {
  const openTab = useOpenTab();
  const active = useShareLinks().data?.filter(({ status }) => status === 'active').length ?? 0;
  return (
    <Row
      icon="link"
      title="Share links"
      value={active > 0 ? `${active} active` : undefined}
      onPress={() => openTab('ShareLinks')}
    />
  );
}
