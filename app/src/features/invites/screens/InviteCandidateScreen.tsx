import { formatPlace } from '@hjs/domain/format/job';
import { LIMITS } from '@hjs/domain/limits';
import { inviteInput, type CreatedInvite } from '@hjs/domain/schemas/invite';
import { useState } from 'react';

import { useCreateInvite } from '@/api/invites';
import { useJob } from '@/api/jobs';
import { Banner } from '@/components/feedback/Banner';
import { FormTextField, FormToggleRow } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { FormScreen } from '@/components/layout/FormScreen';
import { Row } from '@/components/ui/Row';
import type { ScreenProps } from '@/routes/routes';

import { InviteLink } from '../components/InviteLink';

export function InviteCandidateScreen({ route }: ScreenProps<'InviteCandidate'>) {
  const jobId = route.params?.jobId;
  const form = useZodForm(inviteInput, { email: '', jobId, sendEmail: true });
  const createInvite = useCreateInvite();
  const [invite, setInvite] = useState<CreatedInvite>();

  if (invite) {
    const { email, sendEmail } = inviteInput.parse(form.getValues());
    return <InviteLink invite={invite} email={email} wantedEmail={sendEmail} />;
  }
  return (
    <FormScreen
      title="Invite candidate"
      form={form}
      submitLabel="Create invite"
      onSubmit={createInvite.mutateAsync}
      onSaved={setInvite}
    >
      {jobId && <AboutJob id={jobId} />}
      <FormTextField
        control={form.control}
        name="email"
        label="Candidate's email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormToggleRow
        control={form.control}
        name="sendEmail"
        icon="mail"
        title="Email the link"
        subtitle="You can also copy it next"
      />
      <Banner
        quiet
        icon="lock-closed"
        message={`The link starts a private chat with you. It works once, for ${LIMITS.inviteDays} days.`}
      />
    </FormScreen>
  );
}

function AboutJob({ id }: { id: string }) {
  const job = useJob(id).data;
  return (
    <Row icon="briefcase" title={job?.title ?? 'Your job'} subtitle={job && formatPlace(job)} />
  );
}
