import { useNavigation } from '@react-navigation/native';
import { usePorts } from '@/ports';
import { showFailure } from '@/state/toast';

export type FileScreen = 'ImportBooks' | 'Restore';

/** Gives a function that asks for a file and, unless the teacher cancels, opens a screen on it. */
export function useOpenFile(): (screen: FileScreen) => Promise<void> {
  const navigation = useNavigation();
  const { documents } = usePorts();
  return async (screen) => {
    const file = await documents.pick().catch(showFailure);
    if (file) navigation.navigate(screen, { file });
  };
}
