import { SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Stack } from '@/components/basics';
import { Button } from '@/components/controls';
import { Scroll } from './Scroll';

interface Props {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/** What a detail pane holds, as a screen of its own for a narrow window. */
export function DetailPage({ label, onBack, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Stack grow role="region" aria-label={label}>
      <Inline style={{ marginTop: top, padding: SPACE.xs }}>
        <Button label="Back" icon="back" variant="plain" onPress={onBack} />
      </Inline>
      <Scroll inset>{children}</Scroll>
    </Stack>
  );
}
