import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';

interface Props {
  title: string;
  /** Opens it, because something inside must be seen. The user may still close it. */
  isWanted?: boolean;
  children: ReactNode;
}

export function Disclosure({ title, isWanted = false, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(isWanted);
  const [wasWanted, setWasWanted] = useState(isWanted);
  if (isWanted !== wasWanted) {
    setWasWanted(isWanted);
    if (isWanted) setOpen(true);
  }
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.header}>
        <Text variant="strong">{title}</Text>
        <Chevron size={20} color={colors.muted} />
      </Touchable>
      {isOpen && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  body: { gap: space.md, paddingBottom: space.md },
});
