import { checkSheetSize, readWorkbook, type Workbook } from '@bookcubby/sheets';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { usePorts, type PickedFile } from '@/ports';
import { messageOf } from '@/state/toast';
import { useTemporaryFile } from './useTemporaryFile';

export interface OpenedWorkbook {
  /** Neither is there while the file is being read. */
  workbook?: Workbook;
  problem?: string;
  setEncoding: (encoding: string) => void;
}

export function useWorkbook(file: PickedFile | null): OpenedWorkbook {
  const { files } = usePorts();
  const [choice, setChoice] = useState<{ file: PickedFile | null; encoding: string }>();
  const encoding = choice?.file === file ? choice.encoding : undefined;
  useTemporaryFile(file && file.path);

  async function read({ path, size }: PickedFile): Promise<Workbook> {
    checkSheetSize(size);
    return readWorkbook(fromBase64(await files.readBase64(path)), encoding);
  }

  const { data, error } = useQuery({
    queryKey: ['workbook', file?.path, encoding],
    queryFn: file ? () => read(file) : skipToken,
    // The preview stays up while the same file is read in another encoding.
    placeholderData: encoding ? keepPreviousData : undefined,
  });
  return {
    workbook: data,
    problem: error ? messageOf(error) : undefined,
    setEncoding: (chosen) => setChoice({ file, encoding: chosen }),
  };
}
