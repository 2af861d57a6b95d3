import { RADIUS } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/basics';
import { themedStyles } from '@/theme';

/** Only the picture of a check box. The row around it takes the tap and has the role. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="check" size={16} color="onFill" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
