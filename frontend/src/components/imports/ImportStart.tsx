import type { ImportFlow } from '@sugarhouse/client/imports/useImportFlow';
import { FILE_HINT, NOTHING_SAVED_YET, WHAT_IS_READ } from '@sugarhouse/client/imports/wording';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FileDrop } from '@/components/ui/FilePicker';
import { useAction } from '@/hooks/useAction';

export function ImportStart({ onFile }: { onFile: ImportFlow['choose'] }): ReactElement {
  const choose = useAction((file: File) => onFile(file.name, file));
  return (
    <Card title="Bring in past seasons">
      <p>{NOTHING_SAVED_YET}</p>
      <FileDrop label="Choose a file" hint={`Or drop one here. ${FILE_HINT}`} onFile={choose.run} />
      <dl className="grid gap-4 sm:grid-cols-3">
        {WHAT_IS_READ.map(({ title, detail }) => (
          <div key={title}>
            <dt className="font-bold">{title}</dt>
            <dd className="text-muted">{detail}</dd>
          </div>
        ))}
      </dl>
    </Card>
  );
}
