import { SPACE, WIDTH } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls';
import { useWindowShape } from '@/responsive';
import { themedStyles } from '@/theme';

interface Props {
  paneLabel: string;
  /** Shown on a wide window only. */
  pane: ReactNode;
  /** The pane starts afresh, at its top, when this changes. */
  paneKey?: string;
  paneFirst?: boolean;
  onClosePane?: () => void;
  children: ReactNode;
}

/** A page with a pane of details beside it. */
export function ListDetail(props: Props): ReactNode {
  const { paneLabel, pane, paneKey, paneFirst, onClosePane, children } = props;
  const styles = useStyles();
  const { isWide } = useWindowShape();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.split, paneFirst && styles.reversed]}>
      {children}
      {isWide && pane ? (
        <View
          role="region"
          aria-label={paneLabel}
          style={[styles.pane, paneFirst && styles.firstPane, { paddingTop: top }]}
        >
          <ScrollView
            key={paneKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.xl }]}
          >
            {pane}
            {onClosePane && (
              <View style={styles.close}>
                <Button
                  label="Close details"
                  icon="close"
                  iconOnly
                  variant="plain"
                  onPress={onClosePane}
                />
              </View>
            )}
          </ScrollView>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse' },
  pane: {
    width: WIDTH.detailPane,
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstPane: { maxWidth: '30%', borderLeftWidth: 0, borderRightWidth: 1 },
  content: { padding: SPACE.xl },
  close: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
