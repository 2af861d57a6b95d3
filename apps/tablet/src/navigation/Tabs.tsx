import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowShape } from '@/responsive';
import { Pages } from './Pages';
import type { TabParams } from './routes';
import { TabBar, TABS } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  const { isWide } = useWindowShape();
  const { left, right } = useSafeAreaInsets();
  return (
    <Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarPosition: isWide ? 'left' : 'bottom',
        sceneStyle: { paddingLeft: isWide ? 0 : left, paddingRight: right },
      }}
    >
      {TABS.map(({ home }) => (
        <Screen key={home} name={`${home}Tab`}>
          {() => (
            <KeyboardAvoidingView behavior="padding" style={styles.tab}>
              <Pages home={home} />
            </KeyboardAvoidingView>
          )}
        </Screen>
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
