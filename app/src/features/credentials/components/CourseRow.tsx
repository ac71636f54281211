import { formatNearDate } from '@hjs/domain/format/dates';
import { countOf } from '@hjs/domain/format/words';
import type { Course } from '@hjs/domain/schemas/credential';
import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/ui/Row';
import { useToday } from '@/hooks/useToday';

export function CourseRow({ course }: { course: Course }) {
  const navigation = useNavigation();
  const { id, title, completedOn, hours, fileId } = course;
  const date = formatNearDate(completedOn, useToday());
  return (
    <Row
      icon="school"
      title={title}
      subtitle={`${date} · ${countOf(hours, 'hour')}${fileId ? ' · certificate' : ''}`}
      onPress={() => navigation.navigate('Course', { id })}
    />
  );
}
