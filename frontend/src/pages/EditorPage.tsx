import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function EditorPage(): ReactElement {
  return <Page title="Editor">This page is not built yet.</Page>;
}
