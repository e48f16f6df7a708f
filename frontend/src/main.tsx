import { watchConnection } from '@sugarhouse/client/browser/connection';
import { TerrainDeviceContext } from '@sugarhouse/client/terrain/device';
import { RuntimeProvider } from '@sugarhouse/client/views/RuntimeProvider';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router-dom';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ErrorState } from '@/components/ui/States';
import { ROUTES } from '@/routes';
import { runtime, terrainDevice } from '@/session/runtime';
import './index.css';

const BASE = import.meta.env.BASE_URL;
const NEEDS_HTTPS =
  'Browsers store records safely only on a secure address. Open the planner over https, or at localhost on the computer that runs it.';

async function start(): Promise<ReactElement> {
  if (!isSecureContext) throw new Error(NEEDS_HTTPS);
  await runtime.start();
  watchConnection((isOnline) => runtime.setOnline(isOnline));
  // Coming back to the window is when the phone's changes are looked for.
  window.addEventListener('focus', () => runtime.syncSoon());
  runtime.syncSoon();
  // If it fails now, the next visit registers it.
  if (import.meta.env.PROD) navigator.serviceWorker?.register(`${BASE}sw.js`).catch(() => undefined);
  return (
    <RuntimeProvider runtime={runtime}>
      <TerrainDeviceContext value={terrainDevice}>
        <RouterProvider router={createBrowserRouter(ROUTES, { basename: BASE.slice(0, -1) })} />
      </TerrainDeviceContext>
      <OverlayHost />
    </RuntimeProvider>
  );
}

const failure = ({ message }: Error): ReactElement => (
  <main>
    <ErrorState title="The planner could not start" message={message} onRetry={() => location.reload()} />
  </main>
);

void start()
  .catch(failure)
  .then((app) => createRoot(document.getElementById('root')!).render(app));
