import type { Viewport } from '@sugarhouse/client/maps/viewport';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { OFFLINE_MESSAGE, type TerrainStatus } from '@sugarhouse/client/terrain/useTerrainStatus';
import { describeShading, NO_TERRAIN } from '@sugarhouse/client/terrain/wording';
import { SLOPE_TINTS } from '@sugarhouse/core/terrain/style';
import { CloudOff, Mountain } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router-dom';
import { Banner } from '@/components/ui/Banner';

/** Why the map shows no ground. */
export function TerrainNotice({
  status,
  isSimulated,
}: {
  status: TerrainStatus & { retry: () => void };
  isSimulated: boolean;
}): ReactElement | null {
  const navigate = useNavigate();
  if (status.state === 'ready') return null;
  if (status.state === 'offline') return <Banner tone="warning" icon={CloudOff} message={OFFLINE_MESSAGE} />;
  if (status.state === 'failed')
    return (
      <Banner
        tone="warning"
        message={`Terrain did not load. ${status.message}`}
        action={{ label: 'Retry', onClick: status.retry }}
      />
    );
  const add = { label: 'Add terrain', onClick: () => navigate('/terrain') };
  return (
    <Banner
      icon={Mountain}
      message={NO_TERRAIN[isSimulated ? 'sample' : 'own']}
      action={isSimulated ? undefined : add}
    />
  );
}

export function SlopeLegend({
  viewport,
  isSimulated,
}: {
  viewport: Viewport;
  isSimulated: boolean;
}): ReactElement {
  return (
    <div className="space-y-2 border-t border-border p-4 text-xs max-md:hidden">
      <div
        role="img"
        aria-label="Slope colours"
        className="flex overflow-hidden rounded-chip text-center font-semibold"
      >
        {SLOPE_TINTS.map(({ gradePct, color }) => (
          <span key={gradePct} style={{ background: `rgb(${color.join()})` }} className="flex-1 py-1.5">
            {gradePct} %
          </span>
        ))}
      </div>
      <p className="text-muted">
        {describeShading(viewport.zoom, useUnits())}{' '}
        {isSimulated && <strong>This hillside is simulated.</strong>}
      </p>
    </div>
  );
}
