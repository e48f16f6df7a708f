import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast } from '@/components/ui/overlays';
import { ErrorState } from '@/components/ui/States';
import { colors } from '@/constants/theme';
import { catchUncaughtErrors } from '@/services/crashReports';
import { Boundary } from './Boundary';

const tellUser = (): void => showToast({ tone: 'error', message: 'That did not work. Try again.' });

/** Catches what no screen's boundary can: a crash around the screens, and an error in a tap or a timer. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => catchUncaughtErrors(tellUser), []);
  return (
    <Boundary
      fallback={(retry) => (
        <View style={styles.page}>
          <ErrorState title="Sugarhouse stopped" message="Your saved records are safe." onRetry={retry} />
        </View>
      )}
    >
      {children}
    </Boundary>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
