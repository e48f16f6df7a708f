import type { Bom } from '@sugarhouse/client/bom/useBom';
import { byLine, shareText } from '@sugarhouse/core/bom/list/views';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { Table } from '@/components/ui/Table';

export function LinesTable({
  bom: { document, materials, network },
  empty,
}: {
  bom: Bom;
  empty: ReactNode;
}): ReactElement {
  const sections = useMemo(() => byLine(materials, network), [materials, network]);
  return (
    <Table
      label="Materials by line"
      rows={sections}
      keyOf={({ feature }) => feature.id}
      pageSize={15}
      empty={empty}
      columns={[
        {
          title: 'Line or pin',
          cell: ({ feature, title, summary }) => (
            <>
              <Link to={`/maps/${document.map.id}`} state={{ featureId: feature.id }} className="link">
                {title}
              </Link>
              <p className="text-xs text-muted">{summary}</p>
            </>
          ),
        },
        {
          title: 'To carry, before allowances',
          cell: ({ shares }) => (
            <ul className="gap-4 py-2 lg:columns-2">
              {shares.map((share) => (
                <li key={share.item.key} className="flex break-inside-avoid gap-2">
                  <strong className="w-18 shrink-0 text-right tabular-nums">
                    {shareText(share, materials.system)}
                  </strong>
                  {share.item.name}
                </li>
              ))}
            </ul>
          ),
        },
      ]}
    />
  );
}
