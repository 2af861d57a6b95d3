import { useState, type ReactNode } from 'react';
import { Task } from '@/components';
import { useStore } from '@/data';
import { EditBookPane } from '@/features/book-form/EditBookPane';
import type { ScreenProps } from '@/navigation/routes';
import { Gone } from '@/widgets/Gone';

export function EditBookScreen({ route }: ScreenProps<'EditBook'>): ReactNode {
  const store = useStore();
  // The book as it was on opening, so that the form stays put while Delete takes it away.
  const [entry] = useState(() => store.library.entry(route.params.bookId));
  return <Task>{entry ? <EditBookPane entry={entry} /> : <Gone />}</Task>;
}
