import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function MaterialsPage(): ReactElement {
  return <Page title="Materials">This page is not built yet.</Page>;
}
