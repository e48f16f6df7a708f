import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function LoadsPage(): ReactElement {
  return <Page title="Loads">This page is not built yet.</Page>;
}
