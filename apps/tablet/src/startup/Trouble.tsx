import type { ReactNode } from 'react';
import { Button, EmptyState, Task } from '@/components';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Shown in place of the whole app, so it counts on nothing that the library would provide. */
export function Trouble({ onRetry, ...words }: Props): ReactNode {
  return (
    <ThemeProvider appearance="system">
      <Task>
        <EmptyState icon="alert" tone="warning" {...words}>
          <Button label="Try again" variant="primary" onPress={onRetry} />
        </EmptyState>
      </Task>
    </ThemeProvider>
  );
}
