import { LIMITS, shelfInputSchema, type Shelf } from '@bookcubby/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Columns, Dialog, TextField, useField } from '@/components';
import { useStore } from '@/data';
import { usePorts } from '@/ports';
import { FormFailure } from '@/widgets/forms/FormFailure';
import { GenresField } from '@/widgets/forms/GenresField';
import { submitForm } from '@/widgets/forms/submitForm';
import { useDiscardQuestion } from '@/widgets/forms/useLeaveGuard';

const formSchema = shelfInputSchema.extend({
  capacity: z
    .string()
    .transform((typed) => (typed.trim() ? Number(typed) : null))
    .pipe(shelfInputSchema.shape.capacity),
});

interface Props {
  /** The shelf to edit, or what a new one starts with. */
  shelf?: Partial<Shelf>;
  onSaved?: (shelfId: string) => unknown;
  onClose: () => void;
}

export function ShelfDialog({ shelf, onSaved, onClose }: Props): ReactNode {
  const store = useStore();
  const { newId } = usePorts();
  const [id] = useState(shelf?.id ?? newId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      code: shelf?.code ?? '',
      label: shelf?.label ?? '',
      genreIds: shelf?.genreIds ?? [],
      capacity: String(shelf?.capacity ?? ''),
    },
  });
  const { control, formState } = form;
  const { askThen, question } = useDiscardQuestion(formState.isDirty);

  async function save(): Promise<void> {
    if (!(await submitForm(form, (details) => store.saveShelf({ id, ...details })))) return;
    onClose();
    onSaved?.(id);
  }

  return (
    <Dialog
      title={shelf?.id ? 'Edit Shelf' : 'Add Shelf'}
      onClose={() => askThen(onClose)}
      actions={
        <>
          <FormFailure message={formState.errors.root?.message} />
          <Button label="Cancel" onPress={() => askThen(onClose)} />
          <Button label="Save shelf" variant="primary" onPress={save} />
        </>
      }
    >
      <Columns min={120}>
        <TextField
          label="Code"
          hint={`Up to ${LIMITS.shelfCode} characters`}
          autoCapitalize="characters"
          autoFocus={!shelf?.id}
          enterKeyHint="next"
          onSubmit={() => form.setFocus('capacity')}
          {...useField(control, 'code')}
        />
        <TextField
          label="Capacity"
          hint="In copies"
          placeholder="No limit"
          inputMode="numeric"
          enterKeyHint="next"
          onSubmit={() => form.setFocus('label')}
          {...useField(control, 'capacity')}
        />
      </Columns>
      <TextField
        label="Label"
        placeholder="Such as “Blue bin by the window”"
        onSubmit={save}
        {...useField(control, 'label')}
      />
      <GenresField
        label="Genre focus"
        hint="Shelf Review sends books of these genres here."
        {...useField(control, 'genreIds')}
      />
      {question}
    </Dialog>
  );
}
