/** A refusal. Its message is for the teacher, and names the cause and the fix. */
export class SheetError extends Error {
  override name = 'SheetError';
}
