import { readPastedNames, readRoster, type RosterReading, type Workbook } from '@bookcubby/sheets';
import { useMemo, useState } from 'react';
import { usePorts } from '@/ports';
import { messageOf, showFailure } from '@/state/toast';
import { readPickedWorkbook } from '@/widgets/files/readPickedWorkbook';

interface RosterFile {
  name: string;
  workbook: Workbook;
  sheetIndex: number;
}

export interface RosterSource {
  text: string;
  setText: (text: string) => void;
  /** While there is a file, it is read in place of the text. */
  file: RosterFile | null;
  setFile: (file: RosterFile | null) => void;
  pickFile: () => Promise<void>;
  reading: RosterReading & { problem?: string };
}

export function useRosterSource(): RosterSource {
  const { documents, files } = usePorts();
  const [text, setText] = useState('');
  const [file, setFile] = useState<RosterFile | null>(null);

  async function pickFile(): Promise<void> {
    const picked = await documents.pick();
    if (!picked) return;
    const workbook = await readPickedWorkbook(files, picked).finally(() =>
      files.remove(picked.path),
    );
    setFile({ name: picked.name, workbook, sheetIndex: 0 });
  }

  const reading = useMemo(() => {
    try {
      return file ? readRoster(file.workbook.sheets[file.sheetIndex]!) : readPastedNames(text);
    } catch (error) {
      return { students: [], skipped: [], problem: messageOf(error) };
    }
  }, [file, text]);

  return { text, setText, file, setFile, pickFile: () => pickFile().catch(showFailure), reading };
}
