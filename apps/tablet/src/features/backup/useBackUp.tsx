import { useState, type ReactNode } from 'react';
import { Progress } from '@/components';
import { useLongWork, useStore } from '@/data';
import { usePorts } from '@/ports';
import { messageOf, showToast } from '@/state/toast';
import { FormFailure } from '@/widgets/forms/FormFailure';

export interface BackUp {
  start: () => Promise<void>;
  isRunning: boolean;
  wasShared: boolean;
  /** Its progress or its failure, if there is either to show. */
  status: ReactNode;
}

export function useBackUp(): BackUp {
  const store = useStore();
  const { documents } = usePorts();
  const { fraction, run, cancel } = useLongWork();
  const [failure, setFailure] = useState<string>();
  const [wasShared, setShared] = useState(false);
  const share = (path: string): Promise<boolean> => documents.share(path, 'application/json');

  async function start(): Promise<void> {
    setFailure(undefined);
    try {
      if (!(await run((checkpoint) => store.exportAll(share, checkpoint)))) return;
      setShared(true);
      showToast('Backup exported');
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return {
    start,
    isRunning: fraction !== null,
    wasShared,
    status:
      fraction === null ? (
        failure && <FormFailure message={failure} />
      ) : (
        <Progress label="Writing the backup" fraction={fraction} onCancel={cancel} />
      ),
  };
}
