import { useController } from 'react-hook-form';
import type {
  Control,
  FieldError,
  FieldPath,
  FieldValues,
  PathValue,
  RefCallBack,
} from 'react-hook-form';

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  ref: RefCallBack;
}

/** One value of a form, as the props that the kit's fields take. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Saved>(
  control: Control<Values, unknown, Saved>,
  name: Name,
): BoundField<PathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref } = field;
  // A list's errors come as a list, with gaps for the items that are fine.
  const [error] = [fieldState.error as FieldError | FieldError[] | undefined].flat();
  return { value, onChange, ref, error: error?.message };
}
