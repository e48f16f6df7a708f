import type { ReactElement } from 'react';
import { MapPage } from '@/components/map/MapPage';
import { Workspace } from '@/components/map/Workspace';

export default function EditorPage(): ReactElement {
  return <MapPage fill>{(document) => <Workspace document={document} />}</MapPage>;
}
