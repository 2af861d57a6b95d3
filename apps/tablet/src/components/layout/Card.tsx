import { RADIUS, SPACE } from '@bookcubby/design';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Stack, Text } from '@/components/basics';
import { themedStyles } from '@/theme';

/** A bordered group with a rule between its children. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const parts = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {parts.map((part, index) => (
        <View key={part.key} style={index > 0 && styles.ruled}>
          {part}
        </View>
      ))}
    </View>
  );
}

/** Free-form content in a card, inset like its lines. */
export function CardBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.body}>{children}</View>;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text type="overline" color="secondary" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  body: { padding: SPACE.lg, gap: SPACE.md },
}));
