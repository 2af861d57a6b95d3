import { RADIUS, SPACE } from '@bookcubby/design';
import { searchList } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Avatar, ChipCloud, Inline, SearchField, Stack, Tappable, Text } from '@/components';
import { useMeasuredWidth } from '@/responsive';
import { changeCheckout } from '@/state/checkoutDraft';
import { themedStyles } from '@/theme';
import type { ClassFilter } from '@/widgets/students/classFilter';

const TILE_WIDTH = 152;
/** More than a class is quicker to search than to scroll. */
const MOST_SHOWN = 40;

export function NameGrid({ students, chips }: ClassFilter): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [width, onLayout] = useMeasuredWidth();
  const found = searchList(students, query, (student) => student.displayName);
  const columns = Math.max(1, Math.floor((width + SPACE.sm) / (TILE_WIDTH + SPACE.sm)));
  const tileWidth = Math.floor((width + SPACE.sm) / columns) - SPACE.sm;
  return (
    <Stack gap="sm" onLayout={onLayout}>
      {(students.length > MOST_SHOWN || query !== '') && (
        <SearchField label="Find a name" value={query} onChange={setQuery} />
      )}
      {chips.length > 0 && <ChipCloud>{chips}</ChipCloud>}
      <Inline wrap align="stretch">
        {found.slice(0, width && MOST_SHOWN).map(({ id, displayName, classGroup }) => (
          <Tappable
            key={id}
            aria-label={[displayName, classGroup].filter(Boolean).join(', ')}
            onPress={() => changeCheckout({ studentId: id })}
            style={[styles.tile, { width: tileWidth }]}
          >
            <Avatar name={displayName} />
            <Stack grow>
              <Text type="strong" lines={2}>
                {displayName}
              </Text>
              {chips.length > 0 && classGroup && (
                <Text type="caption" color="secondary" lines={1}>
                  {classGroup}
                </Text>
              )}
            </Stack>
          </Tappable>
        ))}
      </Inline>
      {!found.length && <Text color="secondary">No name matches that.</Text>}
      {found.length > MOST_SHOWN && (
        <Text type="small" color="secondary" centered>
          {found.length - MOST_SHOWN} more. Type a name or choose a class to find them.
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
