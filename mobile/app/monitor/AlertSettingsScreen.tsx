import { sourceKey, useSiteAlerts } from '@sugarhouse/client/monitoring/queries';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { describeRule, type AlertRule } from '@sugarhouse/core/monitoring/alerts';
import { useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { AlertHistory } from '@/components/monitor/AlertHistory';
import { WithSite, type SiteProps } from '@/components/monitor/WithSite';
import { Banner } from '@/components/ui/Banner';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { QueryLoading } from '@/components/ui/States';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAction } from '@/hooks/useAction';

function AlertSettings({ source, site }: SiteProps): ReactElement {
  const system = useUnits();
  const queryClient = useQueryClient();
  const query = useSiteAlerts(source, site.id);
  const save = useAction(async (rule: AlertRule) => {
    await source.rules?.save(site.id, rule);
    await queryClient.invalidateQueries({ queryKey: [...sourceKey(source), site.id, 'alerts'] });
  });
  const alerts = query.data;

  return (
    <Screen
      eyebrow={[site.name, source.badge].filter(Boolean).join(' · ')}
      title="Alert settings"
      testID="alert-settings"
    >
      {!source.rules && (
        <Banner
          icon={Lock}
          message="Alert settings are disabled here, and nothing is sent. On a site of your own, each rule notifies you at most once in 30 minutes."
        />
      )}
      {alerts ? (
        <>
          <Card title="Rules">
            {site.sensors.flatMap((sensor) =>
              alerts.rules
                .filter(({ sensorId }) => sensorId === sensor.id)
                .map((rule) => (
                  <ToggleRow
                    key={rule.id}
                    label={describeRule(rule, sensor.kind, system)}
                    hint={sensor.name}
                    value={rule.enabled}
                    disabled={!source.rules || save.isBusy}
                    onChange={(enabled) => save.run({ ...rule, enabled })}
                  />
                )),
            )}
          </Card>
          <SectionTitle title={source.rules ? 'Fired alerts' : 'What they would have fired'} />
          <AlertHistory source={source} site={site} fired={alerts.fired} />
        </>
      ) : (
        <QueryLoading query={query} />
      )}
    </Screen>
  );
}

export default function AlertSettingsScreen(): ReactElement {
  return <WithSite title="Alert settings" screen={AlertSettings} />;
}
