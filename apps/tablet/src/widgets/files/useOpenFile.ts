import { isStorageFull } from '@bookcubby/store';
import { useNavigation } from '@react-navigation/native';
import { usePorts, type PickedFile } from '@/ports';
import { showProblem } from '@/state/toast';

export type FileScreen = 'ImportBooks' | 'Restore';

function explain(error: unknown): void {
  const cause = isStorageFull(error)
    ? 'This tablet’s storage is full.'
    : 'It may be empty, or not downloaded to this tablet yet.';
  showProblem(`That file could not be opened. ${cause}`);
}

/** Gives a function that asks for a file and, unless the teacher cancels, passes it on. */
export function usePickFile(): (onPicked: (file: PickedFile) => void) => Promise<void> {
  const { documents } = usePorts();
  return async (onPicked) => {
    const file = await documents.pick().catch(explain);
    if (file) onPicked(file);
  };
}

/** The same, for a file that has a screen to open in. */
export function useOpenFile(): (screen: FileScreen) => Promise<void> {
  const navigation = useNavigation();
  const pickFile = usePickFile();
  return (screen) => pickFile((file) => navigation.navigate(screen, { file }));
}
