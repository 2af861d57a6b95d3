import type { z } from 'zod';

/** The store said no and changed nothing. The message is fit to show to the teacher. */
export class Refusal extends Error {
  /** The form field at fault, if there is one. */
  readonly field?: string;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

export class StorageFull extends Refusal {
  constructor() {
    super('This tablet’s storage is full, so nothing was saved. Free some space and try again.');
  }
}

/** SQLite and the file system report a full disk in their messages only. */
export function isStorageFull(error: unknown): boolean {
  return error instanceof StorageFull || /ENOSPC|disk is full/.test(String(error));
}

export function explainFullDisk(error: unknown): never {
  throw isStorageFull(error) ? new StorageFull() : error;
}

export function validated<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const { message, path } = error.issues[0]!;
  throw new Refusal(message, path[0]?.toString());
}
