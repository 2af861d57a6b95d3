import type { Files } from '../ports';
import type { Checkpoint } from '../tables';
import { MOST_BYTES, PIECE_BYTES } from './format';
import { JsonSplitter, type Part } from './JsonSplitter';
import { UnreadableBackup } from './UnreadableBackup';

const BYTE_ORDER_MARK = /^\xef\xbb\xbf/;

/** Hands over a file's parts in order. Their text is undecoded, a character for each byte. */
export async function readParts(
  files: Files,
  path: string,
  take: (part: Part) => void | Promise<void>,
  checkpoint?: Checkpoint,
): Promise<void> {
  const size = await files.size(path).catch(unopened);
  if (size > MOST_BYTES.file) throw new UnreadableBackup('tooLarge');

  const splitter = new JsonSplitter();
  for (let start = 0; start < size; start += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, size - start);
    const piece = atob(await files.readBase64(path, { start, length }).catch(unopened));
    for (const part of splitter.split(start ? piece : piece.replace(BYTE_ORDER_MARK, ''))) {
      await take(part);
    }
    await checkpoint?.((start + length) / size);
  }
  if (!splitter.isAtEnd) throw new UnreadableBackup('cutOff');
}

function unopened(): never {
  throw new UnreadableBackup('unopened');
}
