import { readPastedNames, readRoster, type RosterReading } from '@bookcubby/sheets';
import { useMemo, useState } from 'react';
import type { PickedFile } from '@/ports';
import { messageOf } from '@/state/toast';
import { useWorkbook, type OpenedWorkbook } from '@/widgets/files/useWorkbook';

export interface RosterSource extends OpenedWorkbook, RosterReading {
  text: string;
  setText: (text: string) => void;
  /** While there is a file, it is read in place of the text. */
  file: PickedFile | null;
  setFile: (file: PickedFile | null) => void;
  sheetIndex: number;
  setSheetIndex: (index: number) => void;
}

const NO_NAMES: RosterReading = { students: [], skipped: [] };

export function useRosterSource(): RosterSource {
  const [text, setText] = useState('');
  const [{ file, sheetIndex }, setChosen] = useState({
    file: null as PickedFile | null,
    sheetIndex: 0,
  });
  const opened = useWorkbook(file);
  const sheet = opened.workbook?.sheets[sheetIndex];

  const reading = useMemo(() => {
    try {
      if (!file) return readPastedNames(text);
      return sheet ? readRoster(sheet) : NO_NAMES;
    } catch (error) {
      return { ...NO_NAMES, problem: messageOf(error) };
    }
  }, [file, sheet, text]);

  return {
    ...opened,
    ...reading,
    text,
    setText,
    file,
    setFile: (picked) => setChosen({ file: picked, sheetIndex: 0 }),
    sheetIndex,
    setSheetIndex: (index) => setChosen({ file, sheetIndex: index }),
  };
}
