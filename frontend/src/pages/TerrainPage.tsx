import { TERRAIN_SOURCES } from '@sugarhouse/client/terrain/wording';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { TerrainFiles } from '@/components/terrain/TerrainFiles';
import { TerrainUploader } from '@/components/terrain/TerrainUploader';
import { Card } from '@/components/ui/Card';

export default function TerrainPage(): ReactElement {
  return (
    <Page title="Add terrain">
      <div className="grid gap-5 lg:grid-cols-2">
        <TerrainUploader />
        <Card title="Where to download it">
          <dl className="space-y-3">
            {TERRAIN_SOURCES.map(({ region, where }) => (
              <div key={region}>
                <dt className="font-semibold">Free in {region}</dt>
                <dd className="text-muted">{where}</dd>
              </div>
            ))}
          </dl>
          <p className="border-t border-border pt-4 text-muted">
            Take the .tif tiles that cover your woods, and add them one at a time. Choose the bare-earth model
            (DEM, DTM or MNT): a surface model (DSM) measures the treetops. Where the United States has no 1 m
            tile, the 1/3 arc-second one, about 10 m, works too.
          </p>
        </Card>
      </div>
      <TerrainFiles />
    </Page>
  );
}
