import { guessBookLayout, likeliestBookSheet, readBooks } from '@bookcubby/sheets';
import type { BookLayout, BookReading, Sheet, Workbook } from '@bookcubby/sheets';
import { useMemo, useState } from 'react';
import { useStore } from '@/data';

export interface ImportPlan {
  workbook: Workbook;
  sheet: Sheet;
  layout: BookLayout;
  reading: BookReading;
  chooseSheet: (index: number) => void;
  setLayout: (layout: BookLayout) => void;
}

/** How a workbook would be read, starting from a guess that the teacher can correct. */
export function useImportPlan(workbook: Workbook): ImportPlan {
  const { library } = useStore();
  const [sheetIndex, setSheetIndex] = useState(() => likeliestBookSheet(workbook));
  const [corrected, setLayout] = useState<BookLayout>();
  const sheet = workbook.sheets[sheetIndex]!;
  const layout = useMemo(() => corrected ?? guessBookLayout(sheet), [corrected, sheet]);
  const reading = useMemo(() => {
    const catalog = library.catalog().map(({ book }) => book);
    return readBooks(sheet, layout, catalog, library.shelves());
  }, [sheet, layout, library]);

  function chooseSheet(index: number): void {
    setSheetIndex(index);
    setLayout(undefined);
  }

  return { workbook, sheet, layout, reading, chooseSheet, setLayout };
}
