import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function ImportPage(): ReactElement {
  return <Page title="Import">This page is not built yet.</Page>;
}
