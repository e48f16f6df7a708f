import { lazy } from 'react';
import { Navigate, replace, type RouteObject } from 'react-router-dom';
import { PageFailure, PageNotFound } from '@/components/layout/PageFailure';
import { Shell } from '@/components/layout/Shell';
import { showError } from '@/components/ui/overlays';
import { Loading } from '@/components/ui/States';
import { completeSignIn } from '@/session/signIn';

async function signedIn({ request }: { request: Request }): Promise<Response> {
  const returnTo = await completeSignIn(new URL(request.url).searchParams).catch(showError);
  return replace(returnTo ?? '/');
}

const PAGES: RouteObject[] = [
  { index: true, element: <Navigate to="/maps" replace /> },
  { path: 'maps', Component: lazy(() => import('@/pages/MapsPage')) },
  { path: 'maps/:mapId', Component: lazy(() => import('@/pages/EditorPage')) },
  { path: 'maps/:mapId/materials', Component: lazy(() => import('@/pages/MaterialsPage')) },
  { path: 'maps/:mapId/share', Component: lazy(() => import('@/pages/SharePage')) },
  { path: 'terrain', Component: lazy(() => import('@/pages/TerrainPage')) },
  { path: 'season', Component: lazy(() => import('@/pages/SeasonPage')) },
  { path: 'loads', Component: lazy(() => import('@/pages/LoadsPage')) },
  { path: 'suppliers', Component: lazy(() => import('@/pages/SuppliersPage')) },
  { path: 'barrels', Component: lazy(() => import('@/pages/BarrelsPage')) },
  { path: 'import', Component: lazy(() => import('@/pages/ImportPage')) },
  { path: '*', Component: PageNotFound },
];

export const ROUTES: RouteObject[] = [
  {
    path: 'signed-in',
    loader: signedIn,
    element: null,
    hydrateFallbackElement: <Loading label="Signing in…" />,
  },
  { Component: Shell, children: [{ ErrorBoundary: PageFailure, children: PAGES }] },
];
