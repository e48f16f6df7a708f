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
          top: true,
          cell: ({ feature, title, summary }) => (
            <div className="min-w-28 wrap-anywhere">
              <Link to={`/maps/${document.map.id}`} state={{ featureId: feature.id }} className="link">
                {title}
              </Link>
              <p className="text-xs text-muted">{summary}</p>
            </div>
          ),
        },
        {
          title: 'To carry, before allowances',
          cell: ({ shares }) => (
            <ul className="columns-[15rem_2] gap-4 py-2.5">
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
