import { formatPlace } from '@hjs/domain/format/job';
import type { Job } from '@hjs/domain/schemas/job';
import { useWindowDimensions, View } from 'react-native';

import { useConversationWith } from '@/api/conversations';
import { useJob } from '@/api/jobs';
import { QueryView, usableData } from '@/components/feedback/QueryView';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Recipient } from '@/features/applications/components/Recipient';
import { OpenConversationButton } from '@/features/conversations/components/OpenConversationButton';
import { ReportOrBlockButton } from '@/features/moderation/components/ReportOrBlockButton';
import type { ScreenProps } from '@/routes/routes';
import { colors, sizes } from '@/theme/tokens';

import { JobActions } from '../components/JobActions';
import { JobDescription } from '../components/JobDescription';
import { JobFacts } from '../components/JobFacts';
import { ListingCard } from '../components/ListingCard';
import { MatchCard } from '../components/MatchCard';
import { OtherOpenings } from '../components/OtherOpenings';
import { SaveJobButton } from '../components/SaveJobButton';
import { WhatItAsksFor } from '../components/WhatItAsksFor';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>) {
  const query = useJob(route.params.id);
  const shown = usableData(query);
  return (
    <Screen
      header={
        <DetailHeader
          title={shown?.title ?? 'Job'}
          subtitle={shown && formatPlace(shown)}
          actions={shown && <SaveJobButton job={shown} variant="header" />}
        />
      }
      footer={shown?.status === 'open' && <JobActions job={shown} />}
    >
      <QueryView query={query}>
        {(job) => (
          <>
            <JobFacts job={job} quotes={job.quotes} />
            <MatchCard job={job} />
            <WhatItAsksFor job={job} quotes={job.quotes} />
            {job.status === 'open' && (
              <Recipient lead="Applications go to" recruiter={job.recruiter} />
            )}
            <MessageRecruiterButton job={job} />
            <Card>
              <Text heading={2} variant="title">
                About the role
              </Text>
              <FullName job={job} />
              <JobDescription text={descriptionOf(job, query.isFetching)} />
            </Card>
            <OtherOpenings job={job} />
            <ListingCard job={job} />
            <ReportOrBlockButton
              recruiter={{ id: job.recruiterId, name: job.recruiter.name }}
              about={{ jobId: job.id }}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** A search result has no description until the server has answered. */
function descriptionOf({ description }: Partial<Job>, isFetching: boolean) {
  if (description !== undefined) return description ?? 'The employer gave no description.';
  return isFetching ? 'Loading the description…' : 'The description has not loaded yet.';
}

/** The header's two buttons and gutters. */
const HEADER_MARGINS = 144;

/** The width that one character is sure to fit in, when the text may take two lines. */
const CHARACTER_WIDTH = { title: 5, place: 4.2 };

/** Repeats a title or a place that the header may have had to shorten. */
function FullName({ job }: { job: Job }) {
  const { width, fontScale } = useWindowDimensions();
  const place = formatPlace(job);
  const room = Math.min(width, sizes.column) - HEADER_MARGINS;
  const fits = (text: string, each: number) => text.length * each * fontScale <= room;
  if (fits(job.title, CHARACTER_WIDTH.title) && fits(place, CHARACTER_WIDTH.place)) return null;
  return (
    <View>
      <Text variant="strong">{job.title}</Text>
      <Text variant="detail" color={colors.secondary}>
        {place}
      </Text>
    </View>
  );
}

/** Only a recruiter can start a conversation, so this shows only where there is one. */
function MessageRecruiterButton({ job }: { job: Pick<Job, 'recruiterId'> }) {
  const conversation = useConversationWith(job.recruiterId);
  if (!conversation?.partner) return null;
  return <OpenConversationButton id={conversation.id} label="Message recruiter" />;
}
