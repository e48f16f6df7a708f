import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function SeasonPage(): ReactElement {
  return <Page title="Season">This page is not built yet.</Page>;
}
