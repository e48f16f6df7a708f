import type { UnitSystem } from '../units/measures';
import type { Span } from './time';

/** Something that happened at a site, which the timeline can jump to. */
export interface Moment {
  id: string;
  topic: 'run' | 'leak' | 'repair' | 'freeze' | 'tank' | 'outage' | 'sensor';
  title: string;
  /** When it shows best. */
  at: number;
  span: Span;
  /** The sensor that tells the story, and where to look at it. */
  sensorId: string;
  view: 'readings' | 'map' | 'charts';
  zoom: 'week' | 'day';
  explain: (system: UnitSystem) => string;
}
