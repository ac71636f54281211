import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';

/** A form checked by a schema from `domain`, the one that the server checks too. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  return useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}
