import { credentialTitle } from '@hjs/domain/format/credential';
import { formatDate } from '@hjs/domain/format/dates';
import { coursesByTerm, totalHours } from '@hjs/domain/rules/terms';
import type { Course } from '@hjs/domain/schemas/credential';

import { useCourses } from '@/api/courses';
import { useCredentials, type WalletCredential } from '@/api/credentials';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { ScreenProps } from '@/routes/routes';
import { space } from '@/theme/tokens';

import { CourseRow } from '../components/CourseRow';
import { hoursLine } from '../wording';

interface Heading {
  id: string;
  title: string;
  subtitle: string;
}

const isCourse = (item: Course | Heading) => 'hours' in item;

/** Each term, the latest first, followed by its courses. */
function byTerm(credential: WalletCredential, all: Course[]): (Course | Heading)[] {
  const { present, earlier, uncounted } = coursesByTerm(credential, all);
  const terms = [
    { term: { ...credential, renewedOn: null }, courses: present },
    ...earlier.reverse(),
  ];
  const leftOver = {
    id: 'uncounted',
    title: 'Not counted',
    subtitle: 'From before the issue date',
  };
  return [
    ...terms.flatMap(({ term: { expiresOn, renewedOn, ceHoursRequired }, courses }, at) => {
      const hours = hoursLine({ ceHoursRequired, ceHoursLogged: totalHours(courses) });
      const heading = {
        id: `term-${at}`,
        title: `${renewedOn ? 'Term' : 'This term,'} to ${formatDate(expiresOn)}`,
        subtitle: renewedOn ? `${hours} · renewed ${formatDate(renewedOn)}` : hours,
      };
      return [heading, ...courses];
    }),
    ...(uncounted.length > 0 ? [leftOver, ...uncounted] : []),
  ];
}

/** All courses or, for an audit, one credential's by term. */
export function CoursesScreen({ route, navigation }: ScreenProps<'Courses'>) {
  const credentialId = route.params?.credentialId;
  const query = useCourses();
  const credential = useCredentials().data?.find(({ id }) => id === credentialId);
  const courses = query.data ?? [];

  return (
    <Screen
      scroll={false}
      header={
        <DetailHeader
          title="Continuing education"
          subtitle={credential ? credentialTitle(credential) : 'Only you see your courses'}
        />
      }
      footer={
        <Button
          label="Log a course"
          size="large"
          onPress={() => navigation.navigate('Course', route.params)}
        />
      }
    >
      <QueryList
        query={query}
        items={credential ? byTerm(credential, courses) : courses}
        keyOf={({ id }) => id}
        typeOf={(item) => (isCourse(item) ? 'course' : 'heading')}
        renderItem={(item) =>
          isCourse(item) ? (
            <Card contentStyle={{ paddingVertical: space.xs }}>
              <CourseRow course={item} />
            </Card>
          ) : (
            <Row title={item.title} subtitle={item.subtitle} />
          )
        }
        empty={
          <EmptyState
            icon="school-outline"
            title="No courses yet"
            message="Log a course once, and its hours count for each credential that you pick."
          />
        }
      />
    </Screen>
  );
}
