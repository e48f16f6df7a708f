import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';

interface Props {
  title: string;
  editor: MapEditor;
  isDirty: boolean;
  /** Resolves to whether the sheet may close. */
  save: () => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

export function EditSheet({ title, editor, isDirty, save, onClose, children }: Props): ReactElement {
  const saving = useAction(async () => (await save()) && onClose());
  const footer = (
    <>
      {editor.state.error && <Banner tone="danger" message={editor.state.error} />}
      <Button label="Save" busy={saving.isBusy} onPress={saving.run} />
    </>
  );
  return (
    <Sheet title={title} isDirty={isDirty} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
