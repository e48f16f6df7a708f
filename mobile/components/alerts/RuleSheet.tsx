import { useUnits } from '@sugarhouse/client/state/hooks';
import { useNumberField } from '@sugarhouse/client/state/useNumberField';
import { useSingleRun } from '@sugarhouse/client/state/useSingleRun';
import type { AlertRule, Comparator } from '@sugarhouse/core/monitoring/alerts';
import { thresholdProblem, USUAL_CONDITIONS } from '@sugarhouse/core/monitoring/ruleEntry';
import {
  METRIC_NAMES,
  SENSOR_KINDS,
  SENSOR_MEASURES,
  type SensorKind,
} from '@sugarhouse/core/monitoring/site';
import type { LiveSite } from '@sugarhouse/client/monitoring/siteSource';
import { formatReading } from '@sugarhouse/core/monitoring/wording';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { Segmented, type Option } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { NumberInput } from '@/components/ui/TextField';

const COMPARATOR_OPTIONS: Option<Comparator>[] = [
  { value: 'lt', label: 'Below' },
  { value: 'gt', label: 'Above' },
];

interface Props {
  site: LiveSite;
  rule: AlertRule;
  onSave: (rule: AlertRule) => Promise<void>;
  /** Absent for a new rule. */
  onDelete?: () => Promise<void>;
  onClose: () => void;
}

export function RuleSheet({ site, rule, onSave, onDelete, onClose }: Props): ReactElement {
  const system = useUnits();
  const [sensorId, setSensorId] = useState(rule.sensorId);
  const [comparator, setComparator] = useState(rule.comparator);
  const kind = site.sensors.find(({ id }) => id === sensorId)?.kind ?? 'vacuum';
  const threshold = useNumberField(rule.threshold, SENSOR_MEASURES[kind]);
  const [wasTried, setTried] = useState(false);
  const [failure, setFailure] = useState<Error>();
  const send = useSingleRun(
    (change: () => Promise<void>) => change().then(onClose),
    (error) => setFailure(error as Error),
  );

  const ofKind = (wanted: SensorKind): LiveSite['sensors'] =>
    site.sensors.filter((sensor) => sensor.kind === wanted);
  const last = site.latest.find((reading) => reading.sensorId === sensorId);
  const { value } = threshold;
  const problem = value === null ? 'Enter a threshold.' : thresholdProblem(value, kind, system);

  function chooseMetric(chosen: SensorKind): void {
    if (chosen === kind) return;
    setSensorId(ofKind(chosen)[0]!.id);
    setComparator(USUAL_CONDITIONS[chosen].comparator);
    threshold.reset(USUAL_CONDITIONS[chosen].threshold);
  }
  function save(): void {
    setTried(true);
    if (value !== null && !problem)
      send.run(() => onSave({ ...rule, sensorId, comparator, threshold: value }));
  }

  return (
    <Sheet
      title={onDelete ? 'Edit rule' : 'New rule'}
      onClose={onClose}
      isDirty={threshold.isTouched}
      footer={
        <>
          {failure && <Banner tone="danger" message={`Not saved. ${failure.message}`} />}
          <ButtonRow>
            {onDelete && (
              <Button label="Delete" look="quietDanger" grow={1} onPress={() => send.run(onDelete)} />
            )}
            <Button label="Save rule" grow={2} busy={send.isBusy} onPress={save} />
          </ButtonRow>
        </>
      }
    >
      <Field label="Metric">
        <Segmented
          label="Metric"
          look="pills"
          options={SENSOR_KINDS.filter((each) => ofKind(each).length > 0).map((each) => ({
            value: each,
            label: METRIC_NAMES[each],
          }))}
          value={kind}
          onChange={chooseMetric}
        />
      </Field>
      <PickerField
        label="Sensor"
        options={ofKind(kind).map(({ id, name }) => ({ value: id, label: name }))}
        value={sensorId}
        onChange={setSensorId}
      />
      <Field label="Alert me when it reads">
        <Segmented
          label="Comparator"
          options={COMPARATOR_OPTIONS}
          value={comparator}
          onChange={setComparator}
        />
      </Field>
      <NumberInput
        label="Threshold"
        field={threshold}
        signed={kind === 'temperature'}
        hint={last && `Last reading: ${formatReading(last.value, kind, system)}`}
        error={wasTried ? problem : undefined}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
