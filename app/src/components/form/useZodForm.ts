import { zodResolver } from '@hookform/resolvers/zod';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { showFirstError } from '@/components/layout/errors-in-view';

/**
 * A form checked by a schema from `domain`, the one that the server checks too. `withoutHidden`
 * leaves out choices that another field has hidden: they are not saved, and return with that field.
 */
export function useZodForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  withoutHidden: NoInfer<(values: Values) => Values> = (values) => values,
) {
  const check = zodResolver(schema);
  const form = useForm<Values, unknown, Output>({
    resolver: (values, ...rest) => check(withoutHidden(values), ...rest),
    defaultValues,
  });

  const { submitCount } = useFormState({ control: form.control });
  useEffect(() => {
    if (submitCount > 0) showFirstError();
  }, [submitCount]);

  // An error can be corrected in another field than its own, as at the other end of a range.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          const invalid = Object.keys(errors) as FieldPath<Values>[];
          if (invalid.length > 0) void form.trigger(invalid);
        },
      }),
    [form],
  );

  return form;
}

const isRecord = (value: unknown): value is FieldValues =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** An empty input, `null` and `undefined` all mean "nothing". */
const orNull = (value: unknown) => (value === '' || value === undefined ? null : value);

function differences(now: FieldValues, before: FieldValues): FieldValues {
  const changes: FieldValues = {};
  for (const [name, value] of Object.entries<unknown>(now)) {
    const old = orNull(before[name]);
    if (replaceEqualDeep(old, orNull(value)) === old) continue;
    changes[name] = isRecord(value) && isRecord(old) ? differences(value, old) : value;
  }
  return changes;
}

/** What an edit sends: only what differs from the form's start, so a change made elsewhere stays. */
export const changedValues = <Values extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Values, unknown, Output>,
  values: Output,
) => differences(values, form.formState.defaultValues ?? {}) as Partial<Output>;
