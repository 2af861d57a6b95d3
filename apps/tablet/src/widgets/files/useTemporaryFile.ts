import { useEffect } from 'react';
import { usePorts } from '@/ports';

/** Removes a file from the cache once the screen is done with it. Start-up clears any that stay. */
export function useTemporaryFile(path: string | null): void {
  const { files } = usePorts();
  useEffect(() => {
    if (path) return () => void files.remove(path).catch(() => {});
  }, [files, path]);
}
