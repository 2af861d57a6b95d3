import { HEIGHT, RADIUS, SPACE, TONES } from '@bookcubby/design';
import { tidy, uniqueNames } from '@bookcubby/records';
import { useState, type ReactNode } from 'react';
import { Icon, Inline, Tappable, Text } from '@/components/basics';
import { Chip, ChipCloud } from '@/components/controls';
import { themedStyles } from '@/theme';
import { Field, FieldBox, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

/** The finished names and, last, whatever is still being typed, so that it counts on save. */
export type Tokens = string[];

export function toTokens(names: readonly string[]): Tokens {
  return [...names, ''];
}

export interface TokenFieldProps
  extends FieldProps, Pick<InputProps, 'ref' | 'placeholder' | 'autoCapitalize' | 'autoFocus'> {
  value: Tokens;
  onChange: (value: Tokens) => void;
  suggest: (typed: string, names: string[]) => readonly { name: string; count: number }[];
  /** Names that get a warning mark. */
  isDoubtful?: (name: string) => boolean;
  /** Typing or pasting this ends a name, as Return does. */
  separator?: RegExp;
  /** Called for Return with nothing typed. */
  onDone?: () => void;
}

export function TokenField(props: TokenFieldProps): ReactNode {
  const { value, onChange, suggest, isDoubtful, separator = /[,;]/, onDone, ...rest } = props;
  const { error, hint, ...input } = rest;
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const names = value.slice(0, -1);
  const typed = value.at(-1) ?? '';

  function add(finished: string[], stillTyped = ''): void {
    onChange([...uniqueNames([...names, ...finished.map(tidy)]), stillTyped]);
  }

  function type(text: string): void {
    const parts = text.split(separator);
    add(parts.slice(0, -1), parts.at(-1)?.trimStart());
  }

  return (
    <Field label={input.label} error={error} hint={hint}>
      <FieldBox focused={isFocused} error={error} style={styles.box}>
        {names.map((name) => {
          const tone = isDoubtful?.(name) ? 'warning' : 'neutral';
          return (
            <Tappable
              key={name}
              aria-label={`Remove ${name}`}
              onPress={() => onChange([...names.filter((other) => other !== name), typed])}
              style={styles.touchArea}
            >
              <Inline gap="xs" style={[styles.token, styles[tone]]}>
                {tone === 'warning' && <Icon name="alert" size={14} color="warning" />}
                <Text type="label" color={TONES[tone].ink} lines={1}>
                  {name}
                </Text>
                <Icon name="close" size={14} color={TONES[tone].ink} />
              </Inline>
            </Tappable>
          );
        })}
        <Input
          value={typed}
          onChange={type}
          onSubmit={(text) => (text.trim() ? add([text]) : onDone?.())}
          onFocusChange={setFocused}
          enterKeyHint="next"
          style={styles.input}
          {...input}
        />
      </FieldBox>
      <ChipCloud>
        {suggest(typed, names).map(({ name, count }) => (
          <Chip key={name} icon="add" label={name} count={count} onPress={() => add([name])} />
        ))}
      </ChipCloud>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { flexWrap: 'wrap', rowGap: 0 },
  touchArea: { minHeight: HEIGHT.control - 4, maxWidth: '100%', justifyContent: 'center' },
  token: { paddingHorizontal: SPACE.sm + 2, paddingVertical: 5, borderRadius: RADIUS.round },
  neutral: { backgroundColor: colors.quiet },
  warning: { backgroundColor: colors.warningTint },
  input: { minWidth: 110 },
}));
