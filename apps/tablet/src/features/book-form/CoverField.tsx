import { RADIUS, SPACE } from '@bookcubby/design';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, MenuItem, MenuSheet, Notice, Tappable, Text } from '@/components';
import { usePorts } from '@/ports';
import { useWindowShape } from '@/responsive';
import { themedStyles } from '@/theme';
import type { CoverDraft, CoverProblem } from './useCoverDraft';

export function CoverField({ cover }: { cover: CoverDraft }): ReactNode {
  const styles = useStyles();
  const { isPhone } = useWindowShape();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Tappable
        aria-label={cover.photo ? 'Change cover' : 'Add cover'}
        onPress={() => setChoosing(true)}
        style={[styles.frame, isPhone && styles.small, !cover.photo && styles.empty]}
      >
        {cover.photo ? (
          <Image source={cover.photo} cachePolicy="memory" alt="" style={StyleSheet.absoluteFill} />
        ) : (
          <>
            <Icon name="camera" size={24} color="secondary" />
            <Text type="small" color="secondary" centered>
              Add cover
            </Text>
          </>
        )}
      </Tappable>
      {isChoosing && (
        <MenuSheet title="Capture Cover" onClose={() => setChoosing(false)}>
          <MenuItem icon="camera" label="Take a photo" onPress={() => cover.capture('camera')} />
          <MenuItem
            icon="photo"
            label="Choose from photo library"
            onPress={() => cover.capture('library')}
          />
          {cover.photo && (
            <MenuItem icon="delete" label="Remove cover" destructive onPress={cover.remove} />
          )}
        </MenuSheet>
      )}
    </>
  );
}

const PROBLEMS = {
  noCamera: 'No camera is available. Choose a photo from the library instead.',
  unreadable: 'That picture could not be read. Try another one.',
  storageFull: 'Storage is full, so the photo could not be kept. Free some space and try again.',
};

export function CoverProblemNotice({ source, outcome }: CoverProblem): ReactNode {
  const { system } = usePorts();
  if (outcome !== 'refused') return <Notice tone="warning" title={PROBLEMS[outcome]} />;
  return (
    <Notice
      tone="warning"
      title={`${source === 'camera' ? 'Camera' : 'Photo library'} access is off`}
      detail="The book can be saved without a new cover."
    >
      <Button label="Open system settings" onPress={() => system.openSettings()} />
    </Notice>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: 104,
    aspectRatio: 2 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
  },
  small: { width: 80 },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
