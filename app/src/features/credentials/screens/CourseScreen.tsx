import { credentialTitle } from '@hjs/domain/format/credential';
import { formatDate } from '@hjs/domain/format/dates';
import { coursesByTerm } from '@hjs/domain/rules/terms';
import { courseInputOn, type Course, type CourseInput } from '@hjs/domain/schemas/credential';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch, type DefaultValues } from 'react-hook-form';

import { useAddCourse, useCourse, useDeleteCourse, useUpdateCourse } from '@/api/courses';
import { useCredentials, type WalletCredential } from '@/api/credentials';
import { confirm } from '@/components/feedback/confirm';
import { EmptyState } from '@/components/feedback/EmptyState';
import { toast } from '@/components/feedback/toast';
import {
  FormDateField,
  FormNumberField,
  FormTextField,
  useBinding,
} from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { OptionList } from '@/components/ui/OptionList';
import { FileAttachment } from '@/features/files/components/FileAttachment';
import { useIsUploading } from '@/features/files/hooks/useFileUpload';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/routes/routes';

import { hoursLine } from '../wording';

const ADD_TITLE = 'Log a course';
const EDIT_TITLE = 'Edit course';

const useCourseForm = (start: DefaultValues<CourseInput>, old?: Course) =>
  useZodForm(courseInputOn(useToday(), old), start);

/** Says so where the course's date keeps it out of a credential's present term. */
function termNote(credential: WalletCredential, id: string, completedOn: string) {
  const course = { id, completedOn, hours: 0, credentialIds: [credential.id] };
  const { earlier, uncounted } = coursesByTerm(credential, completedOn ? [course] : []);
  if (uncounted.length > 0) return 'Not counted: it is from before the issue date';
  const past = earlier.find(({ courses }) => courses.length > 0);
  if (past) return `Counts for the earlier term, to ${formatDate(past.term.expiresOn)}`;
  return credential.ceHoursRequired === null ? undefined : `${hoursLine(credential)} so far`;
}

interface CourseFormProps {
  form: ReturnType<typeof useCourseForm>;
  /** Missing for a new course. */
  id?: string;
  save: (values: CourseInput) => Promise<unknown>;
  children?: ReactNode;
}

function CourseForm({ form, id, save, children }: CourseFormProps) {
  const { control } = form;
  const wallet = useCredentials().data ?? [];
  const completedOn = useWatch({ control, name: 'completedOn' });
  const [chosen] = useBinding(control, 'credentialIds');
  const [certificate] = useBinding(control, 'fileId');
  const options = wallet.map((credential) => ({
    value: credential.id,
    label: credentialTitle(credential),
    detail: termNote(credential, id ?? '', completedOn),
  }));
  return (
    <FormScreen
      title={id ? EDIT_TITLE : ADD_TITLE}
      form={form}
      uploading={useIsUploading()}
      onSubmit={(values) => save(values).then(() => toast.success('Course saved'))}
    >
      <FormTextField control={control} name="title" label="Title" />
      <FormDateField control={control} name="completedOn" label="Finished on" />
      <FormNumberField control={control} name="hours" label="Hours" />
      {options.length > 0 && (
        <Field label="Counts for" error={chosen.error}>
          <OptionList<string> multiple label="Counts for" options={options} {...chosen} />
        </Field>
      )}
      <FileAttachment
        cancelOnLeave
        label="Certificate (optional)"
        hint="Only you see your courses and their certificates."
        {...certificate}
      />
      {children}
    </FormScreen>
  );
}

function NewCourse({ credentialIds }: { credentialIds: string[] }) {
  const form = useCourseForm({ title: '', completedOn: useToday(), credentialIds, fileId: null });
  return <CourseForm form={form} save={useAddCourse().mutateAsync} />;
}

function OldCourse({ course }: { course: Course }) {
  const navigation = useNavigation();
  const form = useCourseForm(course, course);
  const update = useUpdateCourse(course);
  const removal = useDeleteCourse(course);

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this course?',
      message: 'Its hours no longer count, and its certificate is deleted too.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    form.reset();
    await removal.mutateAsync(undefined);
    toast.success('Course deleted');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CourseForm
      form={form}
      id={course.id}
      save={(values) => update.mutateAsync(changedValues(form, values))}
    >
      <Button
        label="Delete course"
        variant="destructiveSoft"
        loading={removal.isPending}
        onPress={() => void remove().catch(toast.error)}
      />
    </CourseForm>
  );
}

function EditCourse({ id }: { id: string }) {
  const gone = <EmptyState icon="school-outline" title="This course is not in your list" />;
  return (
    <FormLoader query={useCourse(id)} title={EDIT_TITLE} gone={gone}>
      {(course) => <OldCourse course={course} />}
    </FormLoader>
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>) {
  const { id, credentialId } = route.params ?? {};
  const wallet = useCredentials();
  if (id) return <EditCourse id={id} />;
  return (
    <FormLoader query={wallet} title={ADD_TITLE}>
      {(held) => (
        <NewCourse credentialIds={held.flatMap((one) => (one.id === credentialId ? one.id : []))} />
      )}
    </FormLoader>
  );
}
