import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { signOut } from '@/api/auth';
import { useSaveProfile } from '@/api/profile';
import { confirmDiscard } from '@/components/feedback/confirm';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { showFirstError } from '@/components/layout/errors-in-view';
import { HeaderBand, HeaderTitle } from '@/components/layout/HeaderBand';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUnloadWarning } from '@/device/page';
import { useStepHistory } from '@/device/step-history';
import { colors } from '@/theme/tokens';

import { LicenseFields } from '../components/LicenseFields';
import { RoleFields } from '../components/RoleFields';
import { SpecialtyFields } from '../components/SpecialtyFields';
import { StepDots } from '../components/StepDots';
import { WorkFields } from '../components/WorkFields';
import { usePreferencesForm } from '../hooks/usePreferencesForm';

const STEPS = [
  {
    title: 'About you',
    intro: 'Four short steps, and your first brief of matching jobs is ready.',
    Fields: RoleFields,
    names: ['displayName', 'profession'],
  },
  {
    title: 'Where you work',
    intro: 'Your brief holds jobs only in the states that you choose.',
    Fields: LicenseFields,
    names: ['licenseStates'],
  },
  {
    title: 'What you do',
    intro: 'Choose every area that you would work in. It counts most toward a match.',
    Fields: SpecialtyFields,
    names: ['specialties'],
  },
  {
    title: 'How you work',
    intro: 'You can change all of this later, in Preferences.',
    Fields: WorkFields,
    names: ['shifts', 'travelPref', 'maxCommuteMiles'],
  },
] as const;

export function OnboardingScreen() {
  const form = usePreferencesForm();
  const { isDirty } = useFormState({ control: form.control });
  const save = useSaveProfile();
  const [index, setIndex] = useState(0);
  const { title, intro, Fields, names } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;

  const back = index > 0 ? () => setIndex(index - 1) : undefined;
  // Finishing takes the steps out of the history, so that none is left behind the Feed.
  useStepHistory(save.isPending || save.isSuccess ? 0 : index, setIndex);
  useUnloadWarning(isDirty);

  const next = async () => {
    if (isLast) await form.handleSubmit((values) => save.mutate(values))();
    else if (await form.trigger(names, { shouldFocus: true })) setIndex(index + 1);
    else showFirstError();
  };
  const leave = async () => {
    if (!isDirty || (await confirmDiscard())) await signOut();
  };

  return (
    <Screen
      key={index}
      plain
      header={
        <HeaderBand radius={24}>
          {back && <IconButton icon="chevron-back" label="Back" variant="header" onPress={back} />}
          <HeaderTitle large title={title} subtitle={`Step ${index + 1} of ${STEPS.length}`} />
        </HeaderBand>
      }
      footer={
        <>
          <StepDots count={STEPS.length} current={index} />
          {isLast && <ErrorBanner error={save.error} />}
          <Button
            label={isLast ? 'Finish' : 'Continue'}
            size="large"
            loading={save.isPending}
            onPress={() => void next()}
          />
        </>
      }
    >
      <Text color={colors.secondary}>{intro}</Text>
      <Fields form={form} />
      {!back && <Button label="Use another account" variant="plain" onPress={() => void leave()} />}
    </Screen>
  );
}
