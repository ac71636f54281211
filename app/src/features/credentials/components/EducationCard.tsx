import { coursesByTerm } from '@hjs/domain/rules/terms';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCourses } from '@/api/courses';
import type { WalletCredential } from '@/api/credentials';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { space } from '@/theme/tokens';

import { hoursLine } from '../wording';
import { CourseRow } from './CourseRow';

const MOST_SHOWN = 2;

/** The present term's hours and latest courses. A credential that has neither shows nothing. */
export function EducationCard({ credential }: { credential: WalletCredential }) {
  const navigation = useNavigation();
  const query = useCourses();
  useRefetchOnFocus(query);
  const { id: credentialId, ceHoursLogged, ceHoursRequired, earlierTerms } = credential;
  const own = query.data?.filter(({ credentialIds }) => credentialIds.includes(credentialId)) ?? [];
  if (ceHoursRequired === null && ceHoursLogged === 0 && own.length === 0) return null;
  const shown = coursesByTerm(credential, own).present.slice(0, MOST_SHOWN);

  return (
    <Card>
      <View style={styles.heading}>
        <Text heading={2} variant="title">
          Continuing education
        </Text>
        <Text variant="strong">{hoursLine(credential)}</Text>
      </View>
      {ceHoursRequired !== null && (
        <ProgressBar label="Continuing education" done={ceHoursLogged / ceHoursRequired} />
      )}
      <View>
        {shown.map((course) => (
          <CourseRow key={course.id} course={course} />
        ))}
      </View>
      <Button
        label="Log a course"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Course', { credentialId })}
      />
      {(own.length > shown.length || earlierTerms.length > 0) && (
        <Button
          label={earlierTerms.length > 0 ? 'All courses and earlier terms' : 'All courses'}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Courses', { credentialId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
