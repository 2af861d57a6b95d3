import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsHandedOver } from '@/data';
import { CheckoutScreen } from '@/screens/circulation/CheckoutScreen';
import { QuickReturnScreen } from '@/screens/circulation/QuickReturnScreen';
import { AddBooksScreen } from '@/screens/library/AddBooksScreen';
import { EditBookScreen } from '@/screens/library/EditBookScreen';
import { ImportBooksScreen } from '@/screens/library/ImportBooksScreen';
import { RestoreScreen } from '@/screens/settings/RestoreScreen';
import { AddClassScreen } from '@/screens/students/AddClassScreen';
import { StudentFormScreen } from '@/screens/students/StudentFormScreen';
import { hasPile } from '@/state/checkoutDraft';
import { useTheme } from '@/theme';
import type { TaskParams } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<TaskParams>();

export function Navigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const container = useNavigationContainerRef();
  const isHandedOver = useIsHandedOver();
  const animation = useReducedMotion() ? 'none' : 'fade_from_bottom';
  const theme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  // A teacher called over to help lands on the child's books, not on the Library.
  useEffect(() => {
    if (!isHandedOver && hasPile() && container.isReady()) container.navigate('Checkout');
  }, [isHandedOver, container]);

  return (
    <NavigationContainer ref={container} theme={theme} documentTitle={{ enabled: false }}>
      {/* A stray swipe must not end a task. Each has its own Done or Cancel. */}
      <Navigator
        screenOptions={{
          headerShown: false,
          gestureEnabled: false,
          animation,
          animationDuration: 200,
        }}
      >
        {/* While a student has the tablet no other screen exists, so nothing can lead to one. */}
        {isHandedOver ? (
          <Screen name="HandedOver" component={CheckoutScreen} />
        ) : (
          <>
            <Screen name="Tabs" component={Tabs} options={{ freezeOnBlur: true }} />
            <Screen name="AddBooks" component={AddBooksScreen} />
            <Screen name="EditBook" component={EditBookScreen} />
            <Screen name="ImportBooks" component={ImportBooksScreen} />
            <Screen name="StudentForm" component={StudentFormScreen} />
            <Screen name="AddClass" component={AddClassScreen} />
            <Screen name="Checkout" component={CheckoutScreen} />
            <Screen name="QuickReturn" component={QuickReturnScreen} />
            <Screen name="Restore" component={RestoreScreen} />
          </>
        )}
      </Navigator>
    </NavigationContainer>
  );
}
