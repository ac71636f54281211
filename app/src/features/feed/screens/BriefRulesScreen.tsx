import { JOB_TYPES, LEVELS, PAY_UNITS } from '@hjs/domain/catalog/work';
import { formatPlace } from '@hjs/domain/format/job';
import type { RuleCounts } from '@hjs/domain/schemas/brief-rules';
import { id } from '@hjs/domain/schemas/fields';
import type { Job } from '@hjs/domain/schemas/job';

import { useHiddenJobs, useRuleCounts, useSetHidden } from '@/api/feed';
import { pagedItems } from '@/api/paging';
import { useProfile } from '@/api/profile';
import { QueryList } from '@/components/feedback/QueryList';
import { toast } from '@/components/feedback/toast';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme/tokens';

import {
  CommuteRule,
  JobTypeRule,
  LevelRule,
  PayRule,
  useEmployerRule,
  withCount,
} from '../components/RuleRows';

const ROWS = { gap: 0, paddingVertical: space.sm };

/** All that is kept out of the user's briefs: by rule, by employer and job by job. */
export function BriefRulesScreen() {
  const hidden = useHiddenJobs();
  return (
    <Screen
      header={<DetailHeader title="Brief rules" subtitle="What your briefs leave out" />}
      scroll={false}
    >
      <QueryList
        query={hidden}
        items={pagedItems(hidden.data)}
        keyOf={(job) => job.id}
        renderItem={(job) => <HiddenJob job={job} />}
        header={<Rules />}
        empty={
          <Text variant="detail" color={colors.secondary}>
            None. “Not for me” on a job hides it and its other openings.
          </Text>
        }
      />
    </Screen>
  );
}

function Rules() {
  const counts = useRuleCounts().data;
  const employers = useProfile().briefRules.hiddenEmployers ?? [];
  return (
    <>
      <SectionLabel>Pay and distance</SectionLabel>
      <Card contentStyle={ROWS}>
        {PAY_UNITS.map((unit) => (
          <PayRule key={unit} title={`Pay per ${unit}`} unit={unit} counts={counts} />
        ))}
        <CommuteRule title="Hide far jobs" counts={counts} />
      </Card>
      <SectionLabel>Hide these job types</SectionLabel>
      <Card contentStyle={ROWS}>
        {JOB_TYPES.map((jobType) => (
          <JobTypeRule key={jobType} jobType={jobType} counts={counts} />
        ))}
      </Card>
      <SectionLabel>Hide these levels</SectionLabel>
      <Card contentStyle={ROWS}>
        {[...LEVELS].reverse().map((level) => (
          <LevelRule key={level} level={level} counts={counts} />
        ))}
      </Card>
      {employers.length > 0 && (
        <>
          <SectionLabel>Hidden employers</SectionLabel>
          <Card contentStyle={ROWS}>
            {employers.map((employer) => (
              <HiddenEmployer key={employer} employer={employer} counts={counts} />
            ))}
          </Card>
        </>
      )}
      <SectionLabel>Hidden jobs</SectionLabel>
    </>
  );
}

const RestoreButton = ({ name, onPress }: { name: string; onPress: () => void }) => (
  <Button
    label="Restore"
    aria-label={`Restore ${name}`}
    variant="secondary"
    size="small"
    onPress={onPress}
  />
);

function HiddenEmployer({ employer, counts }: { employer: string; counts?: RuleCounts }) {
  const { counted, setHidden } = useEmployerRule(employer, counts);
  const name = counted?.name ?? (id.safeParse(employer).success ? 'A recruiter' : employer);
  return (
    <Row
      title={name}
      subtitle={withCount(null, counted?.count)}
      trailing={<RestoreButton name={name} onPress={() => setHidden(false)} />}
    />
  );
}

function HiddenJob({ job }: { job: Job }) {
  const { mutateAsync: setHidden } = useSetHidden(job.id);
  const restore = () => void setHidden(false).catch(toast.error);
  return (
    <Card contentStyle={ROWS}>
      <Row
        title={job.title}
        subtitle={formatPlace(job) + (job.status === 'closed' ? ' · Closed' : '')}
        trailing={<RestoreButton name={job.title} onPress={restore} />}
      />
    </Card>
  );
}
