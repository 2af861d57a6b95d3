import { RADIUS, SPACE, WIDTH } from '@bookcubby/design';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Logo, Tappable, Text, type IconName } from '@/components';
import { useCirculation } from '@/data';
import { useWindowShape } from '@/responsive';
import { themedStyles } from '@/theme';
import type { TabHome } from './routes';

export const TABS: { home: TabHome; icon: IconName }[] = [
  { home: 'Library', icon: 'book' },
  { home: 'Students', icon: 'students' },
  { home: 'Circulation', icon: 'circulation' },
  { home: 'Shelves', icon: 'shelf' },
  { home: 'Settings', icon: 'settings' },
];

/** A rail on a wide window, and otherwise a bar along the bottom. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { isWide, isShort } = useWindowShape();
  const { overdue } = useCirculation();

  const tabs = state.routes.map((route, index) => {
    const { home, icon } = TABS[index]!;
    const isCurrent = index === state.index;
    const ink = isCurrent ? 'accent' : 'secondary';
    const alarms = home === 'Circulation' ? overdue.length : 0;
    const open = (): void => {
      // The tab's stack hears this, and goes back to its first page if it is the one showing.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isCurrent) navigation.navigate(route.name);
    };
    return (
      <Tappable
        key={route.key}
        role="tab"
        aria-selected={isCurrent}
        aria-label={alarms ? `${home}, ${alarms} overdue` : home}
        onPress={open}
        style={[styles.tab, !isWide && styles.barTab, !isWide && isShort && styles.lowTab]}
      >
        <View style={[styles.pill, isCurrent && styles.current]}>
          <Icon name={icon} size={22} color={ink} />
          {alarms > 0 && (
            <View style={styles.alarms}>
              <Text type="caption" color="onFill" allowFontScaling={false}>
                {alarms > 99 ? '99+' : alarms}
              </Text>
            </View>
          )}
        </View>
        <Text type="caption" color={ink} lines={1} maxFontSizeMultiplier={1.2}>
          {home}
        </Text>
      </Tappable>
    );
  });

  if (!isWide) {
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.railContent}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <View role="tablist">{tabs}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  rail: { borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  railContent: { width: WIDTH.rail - 1 },
  logo: { alignItems: 'center', paddingVertical: SPACE.xl },
  tab: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  barTab: { flex: 1, maxWidth: 132 },
  lowTab: { maxWidth: 160, flexDirection: 'row' },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
  },
  current: { backgroundColor: colors.accentTint },
  alarms: {
    position: 'absolute',
    top: -SPACE.xs,
    left: 34,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.dangerFill,
  },
}));
