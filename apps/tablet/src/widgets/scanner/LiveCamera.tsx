import { SPACE } from '@bookcubby/design';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Stack } from '@/components';
import { useDeviceChoice } from '@/data';
import { usePorts } from '@/ports';
import type { Scanning } from './useScanning';

interface Props {
  scanning: Scanning;
  onUnavailable: () => void;
}

/** The camera's picture and its buttons, filling the parent. */
export function LiveCamera({ scanning: { watcher, read }, onUnavailable }: Props): ReactNode {
  const { Camera } = usePorts().scanner;
  const [facing, setFacing] = useDeviceChoice('cameraFacing');
  const [torch, setTorch] = useState(false);
  const [{ hasTorch, canFlip }, setAbilities] = useState({ hasTorch: false, canFlip: false });
  const otherFacing = facing === 'back' ? 'front' : 'back';
  useEffect(() => () => watcher.pause(), [watcher]);

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Camera
          facing={facing}
          torch={torch && hasTorch}
          onCode={(text) => watcher.see(text, read)}
          onReady={(abilities) => {
            watcher.resume();
            setAbilities(abilities);
          }}
          onUnavailable={onUnavailable}
        />
      </View>
      <Stack gap="sm" style={styles.buttons}>
        {hasTorch && (
          <Button
            label={torch ? 'Turn the light off' : 'Turn the light on'}
            icon={torch ? 'torchOff' : 'torch'}
            iconOnly
            variant="overPicture"
            onPress={() => setTorch(!torch)}
          />
        )}
        {canFlip && (
          <Button
            label={`Use the ${otherFacing} camera`}
            icon="flip"
            iconOnly
            variant="overPicture"
            onPress={() => setFacing(otherFacing)}
          />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, zIndex: 1 },
});
