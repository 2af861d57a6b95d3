import { Refusal } from '@bookcubby/store';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { messageOf } from '@/state/toast';

/** Validates and writes. A refusal goes beside its field, and the form keeps what was typed. */
export async function submitForm<Values extends FieldValues, Valid, Result>(
  form: UseFormReturn<Values, unknown, Valid>,
  write: (valid: Valid) => Promise<Result>,
): Promise<Result | undefined> {
  let result: Result | undefined;
  await form.handleSubmit(async (valid) => {
    try {
      result = await write(valid);
    } catch (error) {
      const field = error instanceof Refusal ? error.field : undefined;
      const place = field && field in form.getValues() ? (field as FieldPath<Values>) : 'root';
      form.setError(place, { message: messageOf(error) }, { shouldFocus: true });
    }
  })();
  return result;
}
