import { SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Inline } from '@/components';
import { CoverArt } from '@/widgets/books/CoverArt';

export function EmptyLibrary({ children }: { children: ReactNode }): ReactNode {
  return (
    <EmptyState
      title="No books yet"
      message="Scan a barcode, type a title, or bring in the spreadsheet you already keep. Everything stays on this tablet."
      picture={
        <Inline gap="none" align="end">
          <View style={styles.left}>
            <CoverArt title="Scan it" genre="Animals" width={96} />
          </View>
          <View style={styles.middle}>
            <CoverArt title="Shelve it" genre="Mystery" width={116} />
          </View>
          <View style={styles.right}>
            <CoverArt title="Lend it" genre="Adventure" width={96} />
          </View>
        </Inline>
      }
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  left: { transform: [{ rotate: '-8deg' }] },
  middle: { zIndex: 1, marginHorizontal: -SPACE.xs },
  right: { transform: [{ rotate: '8deg' }] },
});
