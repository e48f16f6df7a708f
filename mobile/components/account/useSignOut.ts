import { askAndSignOut } from '@sugarhouse/client/session/askAndSignOut';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import type { Session } from '@sugarhouse/core/accounts/session';
import LogOut from 'lucide-react-native/icons/log-out';
import { ask } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { eraseFiles } from '@/services/eraseFiles';

export function useSignOut({ accountId }: Session): () => void {
  const runtime = useRuntime();
  const { run } = useAction(() =>
    askAndSignOut(runtime, accountId, (question) => ask({ ...question, icon: LogOut }), eraseFiles),
  );
  return () => run();
}
