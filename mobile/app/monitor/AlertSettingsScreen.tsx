import { useSiteAlerts } from '@sugarhouse/client/monitoring/queries';
import { badgeOf } from '@sugarhouse/client/monitoring/siteSource';
import { ALERT_CHECK_KEY } from '@sugarhouse/client/monitoring/sourceIds';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import type { AlertRule } from '@sugarhouse/core/monitoring/alerts';
import { USUAL_CONDITIONS } from '@sugarhouse/core/monitoring/ruleEntry';
import type { Sensor } from '@sugarhouse/core/monitoring/site';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { AlertHistory } from '@/components/alerts/AlertHistory';
import { DeliveryCard } from '@/components/alerts/DeliveryCard';
import { RuleList } from '@/components/alerts/RuleList';
import { RuleSheet } from '@/components/alerts/RuleSheet';
import { LastKnownBanner } from '@/components/monitor/LastKnownBanner';
import { WithSite, type SiteProps } from '@/components/monitor/WithSite';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { showError } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import { QueryLoading } from '@/components/ui/States';

function AlertSettings({ source, site }: SiteProps): ReactElement {
  const { newId, queryClient } = useRuntime();
  const query = useSiteAlerts(source, site.id);
  const [editing, setEditing] = useState<{ rule: AlertRule; isNew?: boolean }>();
  const { rules: editor } = source;
  const alerts = query.data;
  const [firstSensor] = site.sensors;

  async function change(call: Promise<void> | undefined): Promise<void> {
    await call;
    // An account that had no site when the app opened has been checking only now and then.
    void queryClient.invalidateQueries({ queryKey: [ALERT_CHECK_KEY] });
    await query.refetch();
  }
  const save = (rule: AlertRule): Promise<void> => change(editor?.save(site.id, rule));
  const addFor = ({ id: sensorId, kind }: Sensor): void =>
    setEditing({
      isNew: true,
      rule: { ...USUAL_CONDITIONS[kind], id: newId(), sensorId, enabled: true, lastFiredAt: null },
    });

  return (
    <Screen
      eyebrow={[site.name, badgeOf(source, site)].filter(Boolean).join(' · ')}
      title="Alert settings"
      testID="alert-settings"
      footer={
        editor &&
        alerts &&
        firstSensor && <Button label="Add a rule" icon={Plus} onPress={() => addFor(firstSensor)} />
      }
    >
      {!editor && (
        <Banner
          icon={Lock}
          message="Alert settings are disabled here, and nothing is sent. On a site of your own, each rule notifies you at most once in 30 minutes."
        />
      )}
      {alerts ? (
        <>
          <LastKnownBanner query={query} />
          <RuleList
            sensors={site.sensors}
            rules={alerts.rules}
            onSwitch={editor && ((rule) => void save(rule).catch(showError))}
            onEdit={editor && ((rule) => setEditing({ rule }))}
          />
          {editor && <DeliveryCard />}
          <SectionTitle title={editor ? 'Fired alerts' : 'What they would have fired'} />
          <AlertHistory source={source} site={site} fired={alerts.fired} />
        </>
      ) : (
        <QueryLoading query={query} />
      )}
      {editing && (
        <RuleSheet
          site={site}
          rule={editing.rule}
          onSave={save}
          onDelete={editing.isNew ? undefined : () => change(editor?.remove(site.id, editing.rule.id))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

export default function AlertSettingsScreen(): ReactElement {
  return (
    <WithSite
      title="Alert settings"
      screen={AlertSettings}
      allows={(source) => source.loadAlerts !== undefined}
    />
  );
}
