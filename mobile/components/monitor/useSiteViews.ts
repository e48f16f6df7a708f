import type { LiveSite } from '@sugarhouse/client/monitoring/siteSource';
import type { SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import type { Moment } from '@sugarhouse/core/monitoring/moment';
import type { Sensor } from '@sugarhouse/core/monitoring/site';
import { useEffect, useEffectEvent, useState } from 'react';
import { useParams } from '@/navigation/hooks';
import { outcomeFeedback } from '@/services/haptics';

export type SiteTab = Moment['view'] | 'moments';

interface Shown {
  tab: SiteTab;
  /** Whose chart comes first. */
  sensor?: Sensor;
  /** The moment being explained. */
  moment?: Moment;
  /** Where the user stands in finding the leak unaided. */
  hunt?: 'searching' | 'found';
}

interface SiteViews extends Shown {
  showTab: (tab: SiteTab) => void;
  openSensor: (sensor: Sensor) => void;
  openMoment: (moment: Moment) => void;
  closeNote: () => void;
}

/** Which view of a site is showing, and the note over it. It starts from the route's params. */
export function useSiteViews(site: LiveSite, { status, moments, move }: SiteTimeline): SiteViews {
  const params = useParams<'Site'>();
  const [shown, setShown] = useState<Shown>({ tab: 'readings' });
  const sensorOf = (id?: string): Sensor | undefined => site.sensors.find((each) => each.id === id);

  function openMoment(moment: Moment): void {
    move({ type: 'jump', at: moment.at, zoom: moment.zoom });
    setShown({ tab: moment.view, sensor: sensorOf(moment.sensorId), moment });
  }

  function openSensor(sensor: Sensor): void {
    const isLeaking = status.lines.some((line) => line.sensor.id === sensor.id && line.condition === 'leak');
    const leak = moments.find(({ topic }) => topic === 'leak');
    if (shown.hunt !== 'searching' || !isLeaking || !leak)
      return setShown({ ...shown, tab: 'charts', sensor });
    outcomeFeedback('success');
    move({ type: 'jump', at: leak.at, zoom: leak.zoom });
    setShown({ tab: leak.view, sensor, moment: leak, hunt: 'found' });
  }

  const follow = useEffectEvent(({ guide, sensorId }: typeof params) => {
    if (guide === 'leak') setShown({ tab: 'readings', hunt: 'searching' });
    if (guide === 'moments') setShown({ tab: 'moments' });
    if (sensorOf(sensorId)) setShown({ tab: 'charts', sensor: sensorOf(sensorId) });
  });
  useEffect(() => follow(params), [params]);

  // The device's copy of a site may end before an alert, so the jump waits for one that reaches it.
  const isOnTimeline = Number(params.at) > 0 && Number(params.at) <= site.season.to;
  useEffect(() => {
    if (isOnTimeline) move({ type: 'jump', at: Number(params.at), zoom: 'day' });
  }, [params, isOnTimeline, move]);

  return {
    ...shown,
    showTab: (tab) => setShown({ ...shown, tab }),
    openSensor,
    openMoment,
    closeNote: () => setShown({ tab: shown.tab, sensor: shown.sensor }),
  };
}
