import type { Workbook } from '@bookcubby/sheets';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts, type PickedFile } from '@/ports';
import { readPickedWorkbook } from '@/widgets/files/readPickedWorkbook';
import { useTemporaryFile } from '@/widgets/files/useTemporaryFile';

export function useWorkbook(
  file: PickedFile,
  encoding: string | undefined,
): UseQueryResult<Workbook> {
  const { files } = usePorts();
  useTemporaryFile(file.path);
  return useQuery({
    queryKey: ['workbook', file.path, encoding],
    queryFn: () => readPickedWorkbook(files, file, encoding),
    placeholderData: keepPreviousData,
  });
}
