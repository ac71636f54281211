import { applicationPlace, applicationTitle } from '@hjs/domain/format/application';
import { statusAfterDeleting } from '@hjs/domain/rules/application-status';
import type { Application, ApplicationDetail } from '@hjs/domain/schemas/application';
import { useNavigation } from '@react-navigation/native';

import { useApplication, useApplications, useDeleteApplication } from '@/api/applications';
import { confirm } from '@/components/feedback/confirm';
import { MissingData, StaleNotice, usableData } from '@/components/feedback/QueryView';
import { toast } from '@/components/feedback/toast';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { PendingInvite } from '@/features/invites/components/PendingInvite';
import type { ScreenProps } from '@/routes/routes';
import { colors } from '@/theme/tokens';

import { HistorySection } from '../components/HistorySection';
import { InterviewList } from '../components/InterviewList';
import { Section } from '../components/Section';
import { SentSection } from '../components/SentSection';
import { StatusSection } from '../components/StatusSection';
import { LOSES_ACCESS } from '../components/StatusSheet';
import { TermsSection } from '../components/TermsSection';
import { useRestore } from '../hooks/useRestore';

export function ApplicationScreen({ route: { params } }: ScreenProps<'Application'>) {
  const query = useApplication(params.id);
  const listed = useApplications().data?.items.find(({ id }) => id === params.id);
  const detail = usableData(query);
  const known = detail ?? listed;
  return (
    <Screen
      header={
        <DetailHeader
          title={known ? applicationTitle(known) : 'Application'}
          subtitle={known && applicationPlace(known)}
        />
      }
    >
      {detail && <StaleNotice query={query} />}
      {known && <StatusSection application={known} />}
      {detail ? <Details application={detail} /> : <MissingData query={query} />}
    </Screen>
  );
}

function Details({ application }: { application: ApplicationDetail }) {
  const navigation = useNavigation();
  const { id, source, externalSource, externalPay, notes, terms, job } = application;
  const isExternal = source === 'external';
  return (
    <>
      {!isExternal && <PendingInvite applicationId={id} />}
      <Section title="Interviews">
        <InterviewList {...application} />
      </Section>
      <Section title="Notes">
        {externalPay !== null && <Text weight="600">{`Pay: ${externalPay}`}</Text>}
        {externalSource !== null && <Text weight="600">{`Source: ${externalSource}`}</Text>}
        <Text selectable color={notes ? colors.text : colors.caption}>
          {notes || 'Only you see your notes and interviews.'}
        </Text>
        <Button
          label={isExternal ? 'Edit details' : 'Edit notes'}
          variant="secondary"
          onPress={() =>
            navigation.navigate(isExternal ? 'EditExternal' : 'ApplicationNotes', { id })
          }
        />
      </Section>
      {!isExternal && <SentSection application={application} />}
      {terms && <TermsSection terms={terms} job={job} />}
      <HistorySection history={application.history} />
      <DeleteButton application={application} />
    </>
  );
}

function consequenceOfDeleting({ source, status }: Application) {
  if (source === 'external') return 'Its notes and interviews go with it. This cannot be undone.';
  const withdraws = statusAfterDeleting(status) !== status ? 'This withdraws it. ' : '';
  return `${withdraws}${LOSES_ACCESS} You can restore it from the Tracker.`;
}

function DeleteButton({ application }: { application: Application }) {
  const navigation = useNavigation();
  const remove = useDeleteApplication(application);
  const restore = useRestore();
  const onSuccess = () => {
    const undo = { label: 'Undo', onPress: () => void restore(application) };
    toast.info('Application deleted', ...(application.source === 'in_app' ? [undo] : []));
    navigation.goBack();
  };
  const ask = async () => {
    const agreed = await confirm({
      title: 'Delete this application?',
      message: consequenceOfDeleting(application),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) remove.mutate(undefined, { onSuccess, onError: toast.error });
  };
  return (
    <Button
      label="Delete application"
      variant="destructiveSoft"
      loading={remove.isPending}
      onPress={() => void ask()}
    />
  );
}
