import { useState, type ReactNode } from 'react';
import { Chip, Field, ToggleCloud, type FieldProps } from '@/components';
import { useLibrary } from '@/data';
import { genreOption } from '@/widgets/books/options';
import { NewGenreDialog } from './NewGenreDialog';

interface Props extends FieldProps {
  value: string[];
  onChange: (genreIds: string[]) => void;
}

export function GenresField({ label, hint, error, value, onChange }: Props): ReactNode {
  const genres = useLibrary((library) => library.genres());
  const [isCreating, setCreating] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <ToggleCloud choices={genres.map(genreOption)} values={value} onChange={onChange}>
        <Chip icon="add" label="New genre" onPress={() => setCreating(true)} />
      </ToggleCloud>
      {isCreating && (
        <NewGenreDialog
          onSaved={(id) => onChange([...new Set([...value, id])])}
          onClose={() => setCreating(false)}
        />
      )}
    </Field>
  );
}
