import type { SingleRun } from '@sugarhouse/client/state/useSingleRun';
import { useLocation } from 'react-router-dom';
import { beginSignIn } from '@/session/signIn';
import { useAction } from './useAction';

/** Signs in and comes back to this page. */
export function useSignIn(): SingleRun<[mode: 'sign-in' | 'create']> {
  const { pathname, search } = useLocation();
  return useAction((mode) => beginSignIn(mode, pathname + search));
}
