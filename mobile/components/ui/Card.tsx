import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardShadow, colors, radii, space } from '@/constants/theme';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Stands at the right of the title. */
  action?: ReactNode;
  /** The green edge that marks a group of form fields. */
  form?: boolean;
}

export function Card({ title, action, form, children, style, ...props }: Props): ReactElement {
  return (
    <View style={[styles.card, form && styles.formEdge, style]} {...props}>
      {title !== undefined && <Heading title={title} action={action} />}
      {children}
    </View>
  );
}

/** A heading over the rows or cards that follow it. */
export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Heading title={title} action={action} />
    </View>
  );
}

function Heading({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="section" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: space.lg,
    gap: space.md,
    ...cardShadow,
  },
  formEdge: { borderLeftWidth: 4, borderLeftColor: colors.primary },
  section: { paddingTop: space.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  title: { flexShrink: 1 },
});
