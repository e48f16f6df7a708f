import { useIsOnline, useUnits } from '@sugarhouse/client/state/hooks';
import { needsHeightUnit } from '@sugarhouse/client/terrain/upload';
import { useTerrainUpload } from '@sugarhouse/client/terrain/useTerrainFiles';
import { describeTerrainFile } from '@sugarhouse/client/terrain/wording';
import { MAX_UPLOAD_BYTES } from '@sugarhouse/core/terrain/coverage';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FileDrop } from '@/components/ui/FilePicker';
import { ProgressBar } from '@/components/ui/States';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

export function TerrainUploader(): ReactElement {
  const units = useUnits();
  const isOnline = useIsOnline();
  const { upload, progress, cancel } = useTerrainUpload();
  const unanswered = needsHeightUnit(upload.error) ? upload.variables : undefined;
  useUnloadWarning(upload.isPending);
  return (
    <Card title="Add an elevation file">
      <p className="text-muted">
        Shading, contours and grades come from a bare-earth elevation file (GeoTIFF). Yours are private to
        your account, and show on your phone too.
      </p>
      {upload.isPending ? (
        <div className="flex min-h-38 grow items-center gap-5 rounded-row bg-input px-6">
          <ProgressBar
            label={`${progress.stage === 'sending' ? 'Sending' : 'Reading'} ${upload.variables.name}`}
            fraction={progress.fraction}
          />
          <Button label="Stop" look="outline" onClick={cancel} />
        </div>
      ) : (
        <FileDrop
          label="Choose a GeoTIFF"
          hint={
            isOnline
              ? `Or drop one here, up to ${MAX_UPLOAD_BYTES / 1e9} GB.`
              : 'Adding terrain needs a connection.'
          }
          disabled={!isOnline}
          onFile={(file) => upload.mutate({ name: file.name, blob: file })}
        />
      )}
      {upload.data && (
        <Banner
          tone="success"
          message={`${upload.data.name} was added: ${describeTerrainFile(upload.data, units)}. Check that these heights look right.`}
        />
      )}
      {upload.error && <Banner tone={unanswered ? 'warning' : 'danger'} message={upload.error.message} />}
      {unanswered && (
        <div className="flex gap-3">
          <Button label="Feet" onClick={() => upload.mutate({ ...unanswered, heightUnit: 'feet' })} />
          <Button label="Metres" onClick={() => upload.mutate({ ...unanswered, heightUnit: 'metres' })} />
        </div>
      )}
    </Card>
  );
}
