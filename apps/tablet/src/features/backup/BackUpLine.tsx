import type { ReactNode } from 'react';
import { CardBody, LinkLine } from '@/components';
import type { BackUp } from './useBackUp';
import { useLastBackup } from './useLastBackup';

/** A line for a card, which exports a backup and shows how that is going. */
export function BackUpLine({ label, backUp }: { label: string; backUp: BackUp }): ReactNode {
  const { summary } = useLastBackup();
  return (
    <>
      <LinkLine icon="backup" label={label} detail={summary} onPress={backUp.start} />
      {backUp.status && <CardBody>{backUp.status}</CardBody>}
    </>
  );
}
