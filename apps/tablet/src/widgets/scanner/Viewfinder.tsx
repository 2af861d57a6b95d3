import { RADIUS, SPACE } from '@bookcubby/design';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, Inline, Stack, Text } from '@/components';
import { useIsHandedOver } from '@/data';
import { usePorts } from '@/ports';
import { useWindowShape } from '@/responsive';
import { themedStyles, useTheme } from '@/theme';
import { LiveCamera } from './LiveCamera';
import { useCameraAccess } from './useCameraAccess';
import type { Scanning, Verdict } from './useScanning';

const VERDICT_SHOWN_MS = 5000;

export function Viewfinder({ scanning }: { scanning: Scanning }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPhone, isShort } = useWindowShape();
  const isSmall = isPhone || isShort;
  const [access, onUnavailable] = useCameraAccess();
  const verdict = useWhileFresh(scanning.verdict);
  const hasPicture = access === 'asking' || access === 'granted';
  const ink = verdict ? (`${verdict.tone}OnPicture` as const) : 'onPicture';

  return (
    <View style={[styles.panel, isSmall && styles.shortPanel, !hasPicture && styles.centered]}>
      {access === 'granted' && <LiveCamera scanning={scanning} onUnavailable={onUnavailable} />}
      {hasPicture ? (
        <View style={[styles.frame, isSmall && styles.shortFrame, { borderColor: colors[ink] }]}>
          <Icon name="barcode" size={72} color="pictureGlow" />
        </View>
      ) : (
        <NoPicture isDenied={access === 'denied'} />
      )}
      {(verdict || hasPicture) && (
        <Inline role={verdict?.tone === 'danger' ? 'alert' : undefined} style={styles.caption}>
          {verdict && (
            <Icon name={verdict.tone === 'good' ? 'check' : 'alert'} size={18} color={ink} />
          )}
          <Stack style={styles.words}>
            <Text type="label" color="onPicture" lines={2}>
              {verdict?.message ?? 'Hold the barcode inside the box'}
            </Text>
            {verdict?.hint && (
              <Text type="small" color="onPicture">
                {verdict.hint}
              </Text>
            )}
          </Stack>
        </Inline>
      )}
    </View>
  );
}

function useWhileFresh(verdict: Verdict | undefined): Verdict | undefined {
  const [stale, setStale] = useState(verdict);
  useEffect(() => {
    const timer = setTimeout(() => setStale(verdict), VERDICT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [verdict]);
  return verdict === stale ? undefined : verdict;
}

function NoPicture({ isDenied }: { isDenied: boolean }): ReactNode {
  const { system } = usePorts();
  const isHandedOver = useIsHandedOver();
  return (
    <Stack gap="md" align="center">
      <Icon name="cameraOff" size={28} color="onPicture" />
      <Text type="lead" color="onPicture" centered>
        {isDenied ? 'Camera access is off' : 'No camera is available'}
      </Text>
      <Text type="small" color="onPicture" centered>
        You can still type the ISBN below, or use a hand scanner.
      </Text>
      {isDenied && !isHandedOver && (
        <Button
          label="Open system settings"
          variant="primary"
          onPress={() => system.openSettings()}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    minHeight: 250,
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingTop: 40,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.viewfinder,
  },
  shortPanel: { minHeight: 180, paddingTop: SPACE.xl },
  centered: { justifyContent: 'center', paddingTop: SPACE.md },
  frame: {
    width: '64%',
    maxWidth: 280,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 3,
  },
  shortFrame: { height: 96 },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.pictureScrim,
  },
  words: { flexShrink: 1 },
}));
