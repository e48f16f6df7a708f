import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function SuppliersPage(): ReactElement {
  return <Page title="Suppliers">This page is not built yet.</Page>;
}
