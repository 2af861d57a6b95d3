import type { CoverChange } from '@bookcubby/store';
import { useState } from 'react';
import { useStore } from '@/data';
import { usePorts, type CoverCapture, type PhotoSource } from '@/ports';
import { useTemporaryFile } from '@/widgets/files/useTemporaryFile';

export interface CoverProblem {
  source: PhotoSource;
  outcome: Exclude<CoverCapture['outcome'], 'captured' | 'cancelled'>;
}

export interface CoverDraft {
  change: CoverChange;
  /** The address of the photo to show, if there is one. */
  photo: string | null;
  problem?: CoverProblem;
  capture: (source: PhotoSource) => Promise<void>;
  remove: () => void;
}

/** A form's cover. The library's own file is untouched until the book is saved. */
export function useCoverDraft(coverUri: string | null): CoverDraft {
  const store = useStore();
  const { photos, files } = usePorts();
  const [change, setChange] = useState<CoverChange>('keep');
  const [problem, setProblem] = useState<CoverProblem>();
  const newPath = typeof change === 'object' ? change.photoPath : null;
  const keptPhoto = change === 'keep' && coverUri ? store.coverAddress(coverUri) : null;
  useTemporaryFile(newPath);

  async function capture(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    const result = await photos.capture(source);
    if (result.outcome === 'captured') setChange({ photoPath: result.path });
    else if (result.outcome !== 'cancelled') setProblem({ source, outcome: result.outcome });
  }

  return {
    change,
    photo: newPath ? files.uri(newPath) : keptPhoto,
    problem,
    capture,
    remove: () => setChange(coverUri ? 'remove' : 'keep'),
  };
}
