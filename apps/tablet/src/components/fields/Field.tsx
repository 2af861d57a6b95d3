import { HEIGHT, RADIUS, SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Inline, Stack, Text, useSpoken } from '@/components/basics';
import { Button, type ButtonProps } from '@/components/controls';
import { themedStyles } from '@/theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useSpoken(error);
  return (
    <Stack gap="xs">
      <Text type="label">{label}</Text>
      {children}
      {error ? (
        <Text type="label" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text type="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface BoxProps extends ViewProps {
  focused?: boolean;
  error?: string;
}

export function FieldBox({ focused, error, style, ...rest }: BoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Inline
      style={[styles.box, focused && styles.focused, !!error && styles.faulty, style]}
      {...rest}
    />
  );
}

/** An icon button at the end of a field's box. */
export function EndButton(button: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.end}>
      <Button iconOnly variant="plain" {...button} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accentFill,
    outlineColor: colors.accentFill,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  end: { marginVertical: -1, marginRight: -SPACE.md },
  faulty: { borderColor: colors.danger, outlineColor: colors.danger },
}));
