import type { SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { METRIC_NAMES, type Sensor, type SensorKind } from '@sugarhouse/core/monitoring/site';
import { allStatuses, freshValue, type SensorStatus } from '@sugarhouse/core/monitoring/siteStatus';
import type { UtcOffset } from '@sugarhouse/core/monitoring/time';
import { formatFreshness, formatReading } from '@sugarhouse/core/monitoring/wording';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { OptionList } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space, tones } from '@/constants/theme';
import { Legend } from './Legend';
import { FREEZE_GROUND } from './Plot';
import { KIND_INKS, REFERENCE_INK } from './looks';
import { SensorChart } from './SensorChart';

/** Temperature explains the other two, so it sits next to whichever comes first. */
const KINDS_AFTER_FOCUS: SensorKind[] = ['temperature', 'vacuum', 'tankLevel'];

interface Props {
  view: SiteTimeline;
  utcOffsetAt: UtcOffset;
  /** The sensor to show first. Give a new `key` with a new one. */
  focus?: Sensor;
}

function ChartCard({
  statuses,
  view,
  utcOffsetAt,
  focus,
}: Props & { statuses: SensorStatus[] }): ReactElement {
  const system = useUnits();
  const usual = statuses.find(({ sensor }) => !sensor.atPump) ?? statuses[0]!;
  const [sensorId, setSensorId] = useState(focus?.kind === usual.sensor.kind ? focus.id : usual.sensor.id);
  const [isChoosing, setChoosing] = useState(false);
  const status = statuses.find(({ sensor }) => sensor.id === sensorId) ?? usual;
  const { sensor, value, stale } = status;
  const pump = statuses.find((each) => each.sensor.atPump && each !== status)?.sensor;

  const title = (
    <View style={styles.shrink}>
      <Text variant="caption">{METRIC_NAMES[sensor.kind]}</Text>
      <View style={styles.row}>
        <Text variant="strong" style={styles.shrink}>
          {sensor.name}
        </Text>
        {statuses.length > 1 && <ChevronDown size={18} color={colors.primary} />}
      </View>
    </View>
  );
  return (
    <Card style={styles.card} testID={`chart-${sensor.kind}`}>
      <View style={[styles.row, styles.spread]}>
        {statuses.length > 1 ? (
          <Touchable onPress={() => setChoosing(true)} style={styles.picker}>
            {title}
          </Touchable>
        ) : (
          title
        )}
        <View accessible style={styles.reading}>
          <Text variant="figure" color={stale ? colors.muted : colors.ink}>
            {formatReading(value, sensor.kind, system)}
          </Text>
          <Text variant="chip" color={stale ? tones.warning.text : colors.muted}>
            {formatFreshness(status)}
          </Text>
        </View>
      </View>
      <SensorChart
        sensor={sensor}
        reference={pump}
        value={freshValue(status)}
        view={view}
        utcOffsetAt={utcOffsetAt}
      />
      {pump && (
        <Legend
          entries={[
            { label: sensor.name, color: KIND_INKS.vacuum },
            { label: pump.name, color: REFERENCE_INK },
            { label: 'Below freezing', color: FREEZE_GROUND },
          ]}
        />
      )}
      {isChoosing && (
        <Sheet title={METRIC_NAMES[sensor.kind]} onClose={() => setChoosing(false)}>
          <OptionList
            options={statuses.map((each) => ({
              value: each.sensor.id,
              label: each.sensor.name,
              detail: `${formatReading(each.value, sensor.kind, system)} · ${formatFreshness(each)}`,
            }))}
            value={sensor.id}
            onChange={(id) => {
              setSensorId(id);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}

/** One chart for each kind of sensor, since a browser allows only a few Skia canvases at once. */
export function ChartsView(props: Props): ReactNode {
  const statuses = allStatuses(props.view.status);
  return [...new Set([props.focus?.kind ?? 'vacuum', ...KINDS_AFTER_FOCUS])].map((kind) => {
    const ofKind = statuses.filter(({ sensor }) => sensor.kind === kind);
    return ofKind.length > 0 && <ChartCard key={kind} statuses={ofKind} {...props} />;
  });
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  spread: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  picker: { flex: 1, justifyContent: 'center' },
  reading: { alignItems: 'flex-end' },
});
