import { useReadError } from '@sugarhouse/client/store/hooks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space, type Icon, type Tone } from '@/constants/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyProps {
  icon: Icon;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  /** With no picture and less room around it, where something follows it. */
  compact?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, compact, children }: EmptyProps): ReactElement {
  return (
    <View style={[styles.state, compact && styles.compact]}>
      {!compact && <IconTile icon={icon} tone={tone} size={64} />}
      <Text variant="section" center>
        {title}
      </Text>
      {message ? (
        <Text color={colors.muted} center>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function ErrorState({
  title = 'That did not work',
  message,
  onRetry,
}: {
  title?: string;
  message: string;
  onRetry?: () => void;
}): ReactElement {
  return (
    <View role="alert">
      <EmptyState icon={TriangleAlert} tone="danger" title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
      <Text color={colors.muted}>{label}</Text>
    </View>
  );
}

/** Show this while a store hook gives undefined: it turns into the error and its retry if the read fails. */
export function RecordsLoading(): ReactElement {
  const { message, retry } = useReadError();
  return message ? <ErrorState message={message} onRetry={retry} /> : <LoadingState />;
}

/** Show this while a server query has no data. */
export function QueryLoading({
  query,
}: {
  query: { error: Error | null; refetch: () => unknown };
}): ReactElement {
  return query.error ? (
    <ErrorState message={query.error.message} onRetry={() => query.refetch()} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingVertical: 36, paddingHorizontal: space.lg },
  compact: { gap: space.sm, paddingVertical: space.sm, paddingHorizontal: 0 },
});
