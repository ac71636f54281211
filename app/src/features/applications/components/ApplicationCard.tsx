import { applicationPlace, applicationTitle } from '@hjs/domain/format/application';
import type { Application } from '@hjs/domain/schemas/application';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { space } from '@/theme/tokens';

import { Identity } from './Identity';
import { StatusLine } from './StatusLine';

export function ApplicationCard({ application }: { application: Application }) {
  const navigation = useNavigation();
  const { id, terms, externalEmployer } = application;
  const title = applicationTitle(application);
  return (
    <Card onPress={() => navigation.navigate('Application', { id })} contentStyle={styles.card}>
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
