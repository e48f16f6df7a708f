import { useRecordHistory } from '@sugarhouse/client/log/useRecordHistory';
import { useIsOnline } from '@sugarhouse/client/state/hooks';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { formatDayAndTime, toLocalDateTime } from '@sugarhouse/core/units/dates';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState, QueryLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';

interface Props<Versioned> {
  record: Versioned;
  /** One version's figures, in a line or two. */
  describe: (version: Versioned) => string;
  /** Offers to bring an earlier version back. */
  onRestore?: (version: Versioned) => void;
}

/** A row that opens the server's earlier versions of a load, payment or barrel. Read-only screens show none. */
export function RecordHistory<Versioned extends SyncedRecord>(props: Props<Versioned>): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (useIsReadOnly()) return null;
  const { onRestore } = props;
  const restore = (version: Versioned): void => {
    setOpen(false);
    onRestore?.(version);
  };
  return (
    <>
      <Row
        icon={History}
        tone="neutral"
        title="History"
        subtitle="Earlier versions, from every device"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="History" onClose={() => setOpen(false)}>
          <Versions {...props} onRestore={onRestore && restore} />
        </Sheet>
      )}
    </>
  );
}

const savedAt = ({ updatedAt }: SyncedRecord): string =>
  formatDayAndTime(toLocalDateTime(new Date(updatedAt)));

function Versions<Versioned extends SyncedRecord>({
  record,
  describe,
  onRestore,
}: Props<Versioned>): ReactElement {
  const history = useRecordHistory(record);
  const isOnline = useIsOnline();
  if (!history.data && !isOnline)
    return (
      <EmptyState
        icon={CloudOff}
        title="History needs signal"
        message="Earlier versions are kept on the server."
      />
    );
  if (!history.data) return <QueryLoading query={history} />;
  const earlier = history.data.filter(({ rev }) => rev !== record.rev);
  return (
    <>
      <Row
        flat
        title={savedAt(record)}
        subtitle={describe(record)}
        trailing={<Chip label="Current" tone="primary" />}
      />
      {earlier.map((version) => (
        <Row
          key={version.rev}
          flat
          testID="earlier-version"
          title={savedAt(version)}
          subtitle={describe(version)}
          trailing={version.deleted && <Chip label="Deleted" tone="danger" />}
          action={
            onRestore &&
            !version.deleted && (
              <Button
                label="Restore"
                spokenLabel={`Restore the version of ${savedAt(version)}`}
                look="quiet"
                onPress={() => onRestore(version)}
              />
            )
          }
        />
      ))}
      {earlier.length === 0 && <Text variant="caption">The server has no earlier version.</Text>}
    </>
  );
}
