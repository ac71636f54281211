import { formatPeriod, formatWorkplace } from '@hjs/domain/format/experience';
import { useNavigation } from '@react-navigation/native';

import { useExperiences } from '@/api/experiences';
import { QueryView } from '@/components/feedback/QueryView';
import { Bone, Skeleton } from '@/components/feedback/Skeleton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

const SKELETON = (
  <Skeleton>
    <Bone height={52} />
  </Skeleton>
);

export function ExperienceSection() {
  const navigation = useNavigation();
  const query = useExperiences();
  return (
    <>
      <SectionLabel>Experience</SectionLabel>
      <Card>
        <QueryView query={query} skeleton={SKELETON}>
          {(positions) =>
            positions.length === 0 ? (
              <Text variant="detail" color={colors.caption}>
                Add where you have worked, and send it with your applications.
              </Text>
            ) : (
              positions.map((position) => (
                <Row
                  key={position.id}
                  icon="briefcase"
                  title={position.title}
                  subtitle={`${formatWorkplace(position)}\n${formatPeriod(position)}`}
                  onPress={() => navigation.navigate('Experience', { id: position.id })}
                />
              ))
            )
          }
        </QueryView>
        <Button
          label="Add experience"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('Experience')}
        />
      </Card>
    </>
  );
}
