import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Runtime } from '../runtime';
import { RuntimeContext } from '../state/hooks';

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.state}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
