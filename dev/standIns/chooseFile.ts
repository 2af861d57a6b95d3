/** The browser's own file chooser. Null if it is cancelled. */
export function chooseFile(
  options: { accept?: string; capture?: string } = {},
): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
