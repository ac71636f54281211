import { applicationPlace, applicationTitle } from '@hjs/domain/format/application';
import type { Application } from '@hjs/domain/schemas/application';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Identity } from '@/components/ui/Identity';
import { useOpenTab } from '@/routes/useOpenTab';
import { space } from '@/theme/tokens';

import { StatusLine } from './StatusLine';

export function ApplicationCard({ application }: { application: Application }) {
  const openTab = useOpenTab();
  const { id, terms, externalEmployer } = application;
  const title = applicationTitle(application);
  return (
    <Card onPress={() => openTab('Application', { id })} contentStyle={styles.card}>
      <Identity
        name={terms?.facility ?? externalEmployer ?? title}
        title={title}
        subtitle={applicationPlace(application)}
      />
      <StatusLine {...application} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
