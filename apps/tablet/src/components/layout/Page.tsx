import { HEIGHT, SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Stack, Text } from '@/components/basics';
import { Button } from '@/components/controls';
import { useWindowShape } from '@/responsive';

interface Props {
  title: string;
  /** Shown as one line under the title. */
  facts?: readonly (string | false)[];
  actions?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** A screen inside a tab: a large title, a line of counts, its actions, then its content. */
export function Page({ title, facts, actions, onBack, children }: Props): ReactNode {
  const { gutter, isPhone, isShort } = useWindowShape();
  const { top } = useSafeAreaInsets();
  const factLine = facts && !isShort && (
    <Text type="overline" color="secondary" lines={isPhone ? 2 : 1}>
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
  return (
    <Stack
      gap={isShort ? 'xs' : 'md'}
      grow
      style={{ paddingTop: top + (isShort ? SPACE.xs : gutter), paddingHorizontal: gutter }}
    >
      <Stack gap={onBack ? 'sm' : 'xs'} style={!isPhone && !isShort && styles.header}>
        <Inline gap="md" style={styles.titleRow}>
          {onBack && <Button label="Back" icon="back" iconOnly onPress={onBack} />}
          <Stack gap="xs" grow>
            <Text
              type={isShort || (isPhone && onBack) ? 'heading' : 'title'}
              role="heading"
              lines={1}
            >
              {title}
            </Text>
            {!isPhone && factLine}
          </Stack>
          <Inline>{actions}</Inline>
        </Inline>
        {isPhone && factLine}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACE.xs },
  titleRow: { minHeight: HEIGHT.control },
});
