import { LOOPBACK_NOTE } from '@sugarhouse/client/api/publicLink';
import { qrMarkup } from '@sugarhouse/client/sharing/qrMarkup';
import { useFrame } from '@sugarhouse/client/sharing/useFrame';
import type { ShareView } from '@sugarhouse/client/sharing/useShare';
import { UNSHARED } from '@sugarhouse/client/sharing/wording';
import { CircleAlert, Link2Off, Pause, Play } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/States';
import { useAction } from '@/hooks/useAction';

const QrCode = ({ text }: { text: string }): ReactElement => (
  <div
    role="img"
    aria-label="Share code"
    dangerouslySetInnerHTML={{ __html: qrMarkup(text) }}
    className="aspect-square w-full max-w-100"
  />
);

function MovingCode({ cycle }: { cycle: Parameters<typeof useFrame>[0] }): ReactElement {
  const [isPlaying, setPlaying] = useState(true);
  const { text, place } = useFrame(cycle, isPlaying);
  return (
    <>
      <QrCode text={text} />
      {cycle.sliceCount > 1 && (
        <p className="flex items-center gap-2 font-semibold tabular-nums">
          Frame {place + 1} of {cycle.sliceCount}
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause the code' : 'Play the code'}
            onClick={() => setPlaying(!isPlaying)}
          />
        </p>
      )}
    </>
  );
}

export function CodeCard({ share: { code, way, explanation, start } }: { share: ShareView }): ReactElement {
  const starting = useAction(start);
  return (
    <div className="panel flex min-h-100 flex-col items-center justify-center gap-3 p-4 text-center sm:p-6">
      {code.state === 'preparing' && (
        <Loading label={way === 'link' ? 'Syncing your latest edits…' : 'Packing the map…'} />
      )}
      {code.state === 'unshared' && (
        <EmptyState icon={Link2Off} tone="neutral" title={UNSHARED.title} message={UNSHARED.message}>
          <Button label={UNSHARED.action} busy={starting.isBusy} onClick={starting.run} />
        </EmptyState>
      )}
      {code.state === 'failed' && (
        <EmptyState icon={CircleAlert} tone="danger" title="No code" message={code.message}>
          {code.retry && <Button label="Try again" onClick={code.retry} />}
        </EmptyState>
      )}
      {code.state === 'frames' && <MovingCode cycle={code.cycle} />}
      {code.state === 'link' && (
        <>
          <QrCode text={code.link.url} />
          <p
            data-testid="share-id"
            className="font-figure text-2xl font-bold tracking-wider select-all sm:text-3xl"
          >
            {code.link.printedId}
          </p>
        </>
      )}
      {(code.state === 'link' || code.state === 'frames') && (
        <p className="max-w-md text-muted">{explanation}</p>
      )}
      {code.state === 'link' && code.link.isLoopback && (
        <Banner tone="warning" message={LOOPBACK_NOTE} className="text-left" />
      )}
    </div>
  );
}
