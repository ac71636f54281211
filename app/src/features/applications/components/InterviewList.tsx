import type { ApplicationDetail } from '@hjs/domain/schemas/application';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Linking } from 'react-native';

import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';

import { readPlace } from '../meeting-link';
import { InterviewRow } from './InterviewRow';

const openLink = (link: string) =>
  void Linking.openURL(link).catch(() => toast.error('This link could not be opened.'));

export function InterviewList({ id, interviews }: Pick<ApplicationDetail, 'id' | 'interviews'>) {
  const navigation = useNavigation();
  const openForm = (interviewId?: string) => navigation.navigate('Interview', { id, interviewId });
  return (
    <>
      {interviews.map((interview) => {
        const { link } = readPlace(interview.where ?? '');
        return (
          <Fragment key={interview.id}>
            <InterviewRow interview={interview} onPress={() => openForm(interview.id)} />
            {link !== undefined && (
              <Button
                label={`Open ${link.host}`}
                icon="open-outline"
                variant="plain"
                size="small"
                onPress={() => openLink(link.href)}
              />
            )}
          </Fragment>
        );
      })}
      <Button label="Log interview" icon="add" variant="secondary" onPress={() => openForm()} />
    </>
  );
}
