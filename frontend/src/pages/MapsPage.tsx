import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function MapsPage(): ReactElement {
  return <Page title="Maps">This page is not built yet.</Page>;
}
