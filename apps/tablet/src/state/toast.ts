import { SheetError } from '@bookcubby/sheets';
import { isStorageFull, Refusal, StorageFull, type Done } from '@bookcubby/store';
import { create } from 'zustand';

interface Toast {
  message: string;
  isFailure?: boolean;
  onUndo?: () => Promise<void>;
}

const useToastState = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function useToast(): Toast | null {
  return useToastState((state) => state.toast);
}

export function dismissToast(): void {
  useToastState.setState({ toast: null });
}

export function showToast(message: string, undo?: () => Promise<void>): void {
  const onUndo = undo && (() => undo().then(() => showToast('Undone'), showFailure));
  useToastState.setState({ toast: { message, onUndo } });
}

export function showProblem(message: string): void {
  useToastState.setState({ toast: { message, isFailure: true } });
}

export function showFailure(error: unknown): undefined {
  showProblem(messageOf(error));
}

/** What to tell the teacher about an error. One that was not foreseen also goes to the log. */
export function messageOf(error: unknown): string {
  if (error instanceof Refusal || error instanceof SheetError) return error.message;
  if (isStorageFull(error)) return new StorageFull().message;
  console.error(error);
  return 'That didn’t work, and nothing was changed. Please try again.';
}

/** Confirms a write and offers its Undo, or says why it failed. Gives whether it worked. */
export async function announce<Result>(
  write: Promise<Done<Result>>,
  message: string | ((result: Result) => string),
): Promise<boolean> {
  const done = await write.catch(showFailure);
  if (done) showToast(typeof message === 'string' ? message : message(done.result), done.undo);
  return Boolean(done);
}
