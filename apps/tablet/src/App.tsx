import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components';
import { useLibrary } from '@/data';
import { Navigation } from '@/navigation/Navigation';
import { PortsContext, usePorts, type Ports } from '@/ports';
import { CrashBoundary } from '@/startup/CrashBoundary';
import { OpenLibrary } from '@/startup/OpenLibrary';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ ports }: { ports: Ports }): ReactNode {
  return (
    <PortsContext value={ports}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <CrashBoundary>
            <OpenLibrary>
              <Classroom />
            </OpenLibrary>
          </CrashBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PortsContext>
  );
}

function Classroom(): ReactNode {
  const appearance = useLibrary((library) => library.device.appearance);
  const { system } = usePorts();
  useEffect(() => system.setAppearance(appearance), [system, appearance]);
  return (
    <ThemeProvider appearance={appearance}>
      <Navigation />
      <ToastHost />
    </ThemeProvider>
  );
}
