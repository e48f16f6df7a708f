import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function TerrainPage(): ReactElement {
  return <Page title="Terrain">This page is not built yet.</Page>;
}
