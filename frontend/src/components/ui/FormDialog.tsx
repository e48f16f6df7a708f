import { useSingleRun } from '@sugarhouse/client/state/useSingleRun';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { confirmDiscard, LeaveGuard } from './LeaveGuard';

interface Props extends Pick<DialogProps, 'title' | 'wide' | 'onClose' | 'children'> {
  isDirty: boolean;
  /** Resolves to false while the form has errors. A rejection is shown, and the form keeps its values. */
  save: () => Promise<boolean | void>;
  saveLabel?: string;
  /** In place of `onClose`, after a save. */
  onSaved?: () => void;
  /** Further buttons, on the left. */
  extra?: ReactNode;
}

export function FormDialog({
  title,
  wide,
  isDirty,
  save,
  saveLabel = 'Save',
  onClose,
  onSaved = onClose,
  extra,
  children,
}: Props): ReactElement {
  const [failure, setFailure] = useState<Error | null>(null);
  const saving = useSingleRun(
    async () => {
      setFailure(null);
      if ((await save()) !== false) onSaved();
    },
    (error) => setFailure(error as Error),
  );
  const close = async (): Promise<unknown> => (!isDirty || (await confirmDiscard())) && onClose();
  const footer = (
    <>
      {failure && <Banner tone="danger" message={failure.message} className="w-full" />}
      <div className="mr-auto flex flex-wrap gap-3">{extra}</div>
      <Button label="Cancel" look="outline" onClick={close} />
      <Button type="submit" label={saveLabel} busy={saving.isBusy} />
    </>
  );
  return (
    <Dialog title={title} wide={wide} footer={footer} onClose={close} onSubmit={saving.run}>
      {isDirty && !saving.isBusy && <LeaveGuard />}
      {children}
    </Dialog>
  );
}
