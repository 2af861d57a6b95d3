import { HEIGHT, SPACE } from '@bookcubby/design';
import { formatCount, searchList } from '@bookcubby/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Inline, Text } from '@/components/basics';
import { Button, CheckMark, Line } from '@/components/controls';
import { SearchField, toggled, type Choice } from '@/components/fields';
import { List } from '@/components/layout';
import { MenuItem } from './MenuSheet';
import { Sheet, type SheetProps } from './Sheet';

interface ChoicesProps<Value> extends SheetProps {
  choices: readonly Choice<Value>[];
  /** Shown when there is nothing to choose from. */
  emptyMessage?: string;
  footer?: ReactNode;
}

interface PickOneProps<Value> extends ChoicesProps<Value> {
  value?: Value;
  onPick: (value: Value) => unknown;
}

export function PickOneSheet<Value>({ value, onPick, ...sheet }: PickOneProps<Value>): ReactNode {
  return (
    <ChoiceSheet
      {...sheet}
      render={(choice) => (
        <MenuItem
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          onPress={() => onPick(choice.value)}
        >
          {choice.value === value && <Icon name="check" color="accent" />}
          <Count count={choice.count} />
        </MenuItem>
      )}
    />
  );
}

interface PickManyProps<Value> extends ChoicesProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function PickManySheet<Value>({
  values,
  onChange,
  ...sheet
}: PickManyProps<Value>): ReactNode {
  return (
    <ChoiceSheet
      footer={
        <>
          <Button label="Clear" disabled={!values.length} onPress={() => onChange([])} />
          <Button label="Done" variant="primary" onPress={sheet.onClose} />
        </>
      }
      {...sheet}
      render={({ value, label, count }) => (
        <Line
          role="checkbox"
          aria-checked={values.includes(value)}
          label={label}
          leading={<CheckMark checked={values.includes(value)} />}
          onPress={() => onChange(toggled(values, value))}
        >
          <Count count={count} />
        </Line>
      )}
    />
  );
}

const MOST_WITHOUT_SEARCH = 10;

function ChoiceSheet<Value>(
  props: ChoicesProps<Value> & { render: (choice: Choice<Value>) => ReactElement },
): ReactNode {
  const { choices, emptyMessage, footer, render, ...sheet } = props;
  const [query, setQuery] = useState('');
  const window = useWindowDimensions();
  // Sized for all the choices, so that the sheet keeps still while a search narrows them.
  const fullHeight = Math.max(choices.length, 1) * HEIGHT.line * window.fontScale + SPACE.xl;
  return (
    <Sheet {...sheet}>
      {choices.length > MOST_WITHOUT_SEARCH && (
        <View style={styles.inset}>
          <SearchField label="Search this list" value={query} onChange={setQuery} />
        </View>
      )}
      <View style={[styles.list, { height: Math.min(fullHeight, window.height * 0.6) }]}>
        <List
          items={searchList(choices, query, (choice) => choice.label)}
          render={render}
          ListEmptyComponent={
            <Text color="secondary" style={styles.inset}>
              {query ? 'Nothing matches that.' : emptyMessage}
            </Text>
          }
        />
      </View>
      {footer && <Inline style={styles.footer}>{footer}</Inline>}
    </Sheet>
  );
}

function Count({ count }: { count?: number }): ReactNode {
  if (count === undefined) return null;
  return (
    <Text type="code" color="secondary">
      {formatCount(count)}
    </Text>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  list: { flexShrink: 1 },
  footer: { justifyContent: 'flex-end', padding: SPACE.lg, paddingTop: SPACE.sm },
});
