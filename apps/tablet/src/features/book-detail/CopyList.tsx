import { HEIGHT, SPACE, type Tone } from '@bookcubby/design';
import type { Copy, CopyStatus } from '@bookcubby/records';
import { formatDay, isOverdue, type CatalogEntry } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  Icon,
  MenuItem,
  MenuSheet,
  Section,
  Tappable,
  Text,
} from '@/components';
import { useLibrary, useStore, useToday } from '@/data';
import { announce } from '@/state/toast';
import { useLoanActions } from '@/widgets/loans/useLoanActions';

export function CopyList({ entry: { book, copies } }: { entry: CatalogEntry }): ReactNode {
  const store = useStore();
  return (
    <Section title="Copies">
      <Card>
        {copies.map((copy) => (
          <CopyLine key={copy.id} copy={copy} />
        ))}
        <Button
          label="Add a copy"
          icon="add"
          variant="link"
          onPress={() =>
            announce(store.addCopy(book.id), (copy) => `Copy ${copy.copyNumber} added`)
          }
        />
      </Card>
    </Section>
  );
}

const STATUS_TONES: Record<CopyStatus, Tone> = {
  Available: 'good',
  Out: 'warning',
  Lost: 'danger',
  Retired: 'neutral',
};

function CopyLine({ copy }: { copy: Copy }): ReactNode {
  const today = useToday();
  const loan = useLibrary((library) => library.loanOf(copy.id));
  const holder = useLibrary((library) => library.rows.students.get(loan?.studentId));
  const loanActions = useLoanActions();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isOut = loan?.status === 'Open';
  const isLate = isOut && isOverdue(loan, today);
  const due = isOut && `${isLate ? 'was due' : 'due'} ${formatDay(loan.dueDate, today)}`;
  const whereabouts = [holder?.displayName, due].filter(Boolean);
  return (
    <>
      <Tappable
        aria-label={[`Copy ${copy.copyNumber}`, copy.status, ...whereabouts].join(', ')}
        onPress={() => (isOut ? loanActions.open(loan) : setMenuOpen(true))}
        style={styles.line}
      >
        <Text type="code" style={styles.number}>
          #{copy.copyNumber}
        </Text>
        <Text type="small" color={isLate ? 'danger' : 'secondary'} lines={2} grow>
          {whereabouts.join(' · ')}
        </Text>
        <Badge label={copy.status} tone={STATUS_TONES[copy.status]} />
        <Icon name="more" size={18} color="secondary" />
      </Tappable>
      {loanActions.overlay}
      {isMenuOpen && <CopyMenu copy={copy} onClose={() => setMenuOpen(false)} />}
    </>
  );
}

function CopyMenu({ copy, onClose }: { copy: Copy; onClose: () => void }): ReactNode {
  const store = useStore();
  const name = `Copy ${copy.copyNumber}`;
  const isBack = `${name} is available again`;
  return (
    <MenuSheet title={name} detail={copy.status} onClose={onClose}>
      {copy.status === 'Available' && (
        <MenuItem
          icon="retire"
          label="Retire this copy"
          detail="For a worn or given-away copy. It can’t be lent or suggested."
          onPress={() => announce(store.retireCopy(copy.id), `${name} retired`)}
        />
      )}
      {copy.status === 'Retired' && (
        <MenuItem
          icon="restore"
          label="Bring back"
          detail="It can be lent again."
          onPress={() => announce(store.bringBackCopy(copy.id), isBack)}
        />
      )}
      {copy.status === 'Lost' && (
        <MenuItem
          icon="done"
          label="Found"
          detail="Its loan counts as returned today."
          onPress={() => announce(store.markFound(copy.id), isBack)}
        />
      )}
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: HEIGHT.line,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  number: { minWidth: SPACE.xl },
});
