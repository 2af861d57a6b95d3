import type { ReactNode } from 'react';
import { Button } from '@/components';
import { useOpenFile, type FileScreen } from './useOpenFile';

export function AnotherFileButton({ screen }: { screen: FileScreen }): ReactNode {
  const openFile = useOpenFile();
  return <Button label="Choose another file" variant="primary" onPress={() => openFile(screen)} />;
}
