import type { ApplyInput } from '@hjs/domain/schemas/application';

import { usePreview } from '@/api/apply';
import { Banner } from '@/components/feedback/Banner';
import { QueryView } from '@/components/feedback/QueryView';
import { CardSkeletons } from '@/components/feedback/Skeleton';

import { DisclosureView } from './DisclosureView';

/** The server's own answer, drawn by the component that the recruiter's screen uses. */
export function ApplyPreview({ input }: { input: ApplyInput }) {
  return (
    <QueryView query={usePreview(input)} skeleton={<CardSkeletons count={2} />}>
      {(disclosure) => (
        <>
          <Banner quiet icon="eye" message="This is all that the recruiter will get." />
          <DisclosureView disclosure={disclosure} />
        </>
      )}
    </QueryView>
  );
}
