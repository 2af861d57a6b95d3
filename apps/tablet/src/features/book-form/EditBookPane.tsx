import { quoted, type CatalogEntry } from '@bookcubby/rules';
import { whyBookStays } from '@bookcubby/store';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, TaskPane } from '@/components';
import { useStore } from '@/data';
import { showFailure, showToast } from '@/state/toast';
import { DeleteButton } from '@/widgets/forms/DeleteButton';
import { FormFailure } from '@/widgets/forms/FormFailure';
import { useLeaveGuard } from '@/widgets/forms/useLeaveGuard';
import { LeaveButton } from '@/widgets/LeaveButton';
import { BookFields } from './BookFields';
import { useBookForm } from './useBookForm';

export function EditBookPane({ entry: { book, circulating } }: { entry: CatalogEntry }): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const form = useBookForm(book.id, { ...book, copies: circulating }, book.coverUri);
  const guard = useLeaveGuard(form.isDirty);
  const goBack = (): void => navigation.goBack();

  async function save(): Promise<void> {
    if (await form.save()) guard.leave(goBack);
  }

  async function deleteBook(): Promise<void> {
    await store.deleteBook(book.id);
    showToast(`${quoted(book.title)} deleted`);
    guard.leave(goBack);
  }

  return (
    <TaskPane
      title="Edit Book"
      actions={<LeaveButton label="Cancel" />}
      footer={
        <>
          <FormFailure message={form.failure} />
          <DeleteButton
            name={quoted(book.title)}
            consequence="The book, its copies and its cover leave the catalog. Students’ past loans keep its title."
            obstacle={() => whyBookStays(store.library, book.id)}
            onDelete={() => deleteBook().catch(showFailure)}
          />
          <Button label="Save" variant="primary" onPress={save} />
        </>
      }
    >
      <BookFields form={form} />
      {guard.question}
    </TaskPane>
  );
}
