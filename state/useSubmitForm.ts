import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../core/api/client';

/**
 * A form that is checked by the schema that the server uses too. The server's refusal goes beside
 * the field that it names, and any other failure into `failure`. Typed text always stays.
 */
export function useSubmitForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  send: (values: Output) => Promise<unknown>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting: busy, errors } = form.formState;

  const sendChecked = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const named = (error instanceof ApiError ? error.problem.errors : undefined)?.find(
        ({ field }) => field in defaultValues,
      );
      if (named) form.setError(named.field as Path<Input>, named, { shouldFocus: true });
      else form.setError('root', { message: (error as Error).message });
    }
  });

  return {
    ...form,
    busy,
    failure: errors.root?.message,
    submit() {
      if (!busy) void sendChecked();
    },
  };
}
