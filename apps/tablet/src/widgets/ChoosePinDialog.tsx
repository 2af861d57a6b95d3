import { deviceStateSchema } from '@bookcubby/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Columns, Dialog, TextField, useField } from '@/components';
import { useStore } from '@/data';
import { FormFailure } from '@/widgets/forms/FormFailure';
import { submitForm } from '@/widgets/forms/submitForm';

export const PIN_INPUT = { secureTextEntry: true, inputMode: 'numeric', maxLength: 4 } as const;

const formSchema = z
  .object({ pin: deviceStateSchema.shape.pin.unwrap(), repeated: z.string() })
  .refine(({ pin, repeated }) => pin === repeated, {
    path: ['repeated'],
    error: 'The two PINs differ',
  });

/** Chooses the PIN that takes the tablet back from a student. */
export function ChoosePinDialog(props: { onSaved: () => unknown; onClose: () => void }): ReactNode {
  const store = useStore();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { pin: '', repeated: '' },
  });

  async function save(): Promise<void> {
    await submitForm(form, async ({ pin }) => {
      await store.setDevice({ pin });
      props.onClose();
      props.onSaved();
    });
  }

  return (
    <Dialog
      title="Choose a PIN"
      message="While a student has the tablet, it stays in Checkout until you enter these four digits. If you forget them, the lock lifts by itself at midnight."
      onClose={props.onClose}
      actions={
        <>
          <FormFailure message={form.formState.errors.root?.message} />
          <Button label="Cancel" onPress={props.onClose} />
          <Button label="Save PIN" variant="primary" onPress={save} />
        </>
      }
    >
      <Columns min={120}>
        <TextField
          label="New PIN"
          autoFocus
          onSubmit={() => form.setFocus('repeated')}
          {...PIN_INPUT}
          {...useField(form.control, 'pin')}
        />
        <TextField
          label="Repeat PIN"
          onSubmit={save}
          {...PIN_INPUT}
          {...useField(form.control, 'repeated')}
        />
      </Columns>
    </Dialog>
  );
}
