import { hostOf } from '@hjs/domain/links';
import { Linking } from 'react-native';

import { toast } from '@/components/feedback/toast';

import { Row } from './Row';

/** A row that opens a web page. It draws nothing for any other kind of address. */
export function LinkRow({ title, url }: { title: string; url: string | null }) {
  const host = url && hostOf(url);
  if (!host) return null;
  const open = () => void Linking.openURL(url).catch(() => toast.error('That link did not open.'));
  return <Row icon="open" title={title} subtitle={host} onPress={open} />;
}
