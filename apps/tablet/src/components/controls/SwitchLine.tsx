import { RADIUS } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { Line } from './Line';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole line is the switch, which makes a far larger target than the knob. */
export function SwitchLine({ label, detail, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Line
      role="switch"
      aria-checked={value}
      label={label}
      detail={detail}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.onFill },
}));
