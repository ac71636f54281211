import { formatYears, monthsWorked } from '@hjs/domain/format/experience';
import { fitTitle, formatMonths } from '@hjs/domain/format/job-fit';
import { certificationFit } from '@hjs/domain/rules/job-fit';
import type { Job, Quote } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useCredentials } from '@/api/credentials';
import { useExperiences } from '@/api/experiences';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { FIT_LOOKS, FitRow } from '@/features/applications/components/FitRow';
import { Section } from '@/features/applications/components/Section';
import { useToday } from '@/hooks/useToday';

import { FactSources } from './FactSources';

export const isRequirement = ({ fact }: Quote) =>
  fact === 'certifications' || fact === 'experience';

/** The job's requirements against the wallet and the profile, as this phone last knew them. */
export function WhatItAsksFor({ job, quotes = [] }: { job: Job; quotes?: Quote[] }) {
  const wallet = useCredentials().data;
  const fits = certificationFit(job, wallet ?? [], useToday());
  const { experienceMonths } = job.requirements;
  if (fits.length === 0 && experienceMonths === null) return null;
  return (
    <Section title="What it asks for">
      <View>
        {fits.map((fit) =>
          wallet ? (
            <FitRow key={fit.name} fit={fit} weeks={job.weeks} />
          ) : (
            <Row key={fit.name} icon="ribbon" title={fitTitle(fit)} />
          ),
        )}
        {experienceMonths !== null && <ExperienceRow asked={experienceMonths} />}
      </View>
      <FactSources quotes={quotes.filter(isRequirement)} />
    </Section>
  );
}

function ExperienceRow({ asked }: { asked: number }) {
  const navigation = useNavigation();
  const positions = useExperiences().data;
  const today = useToday();
  if (asked === 0) return <Row {...FIT_LOOKS.held} title="No experience needed" />;
  const title = `${formatMonths(asked)} of experience`;
  if (!positions) return <Row icon="briefcase" title={title} />;

  const months = monthsWorked(positions, today);
  // Whole years would round a near miss, or enough, down to too little.
  const listed = months < 24 ? formatMonths(months) : formatYears(months);
  const subtitle = `Your profile lists ${positions.length === 0 ? 'none' : listed}`;
  if (months >= asked) return <Row {...FIT_LOOKS.held} title={title} subtitle={subtitle} />;
  return (
    <Row
      icon="briefcase"
      tone="gray"
      title={title}
      subtitle={subtitle}
      trailing={
        <Button
          label="Add"
          aria-label="Add experience"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Experience')}
        />
      }
    />
  );
}
