import type { Moment } from '@sugarhouse/core/monitoring/moment';
import type { SensorKind } from '@sugarhouse/core/monitoring/site';
import type { Verdict } from '@sugarhouse/core/monitoring/wording';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplet from 'lucide-react-native/icons/droplet';
import PowerOff from 'lucide-react-native/icons/power-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Squirrel from 'lucide-react-native/icons/squirrel';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { colors, tones, type Icon, type Tone } from '@/constants/theme';

export const KIND_INKS: Record<SensorKind, string> = {
  vacuum: tones.success.text,
  tankLevel: tones.info.text,
  temperature: colors.syrup,
};
export const REFERENCE_INK = colors.inputBorder;

interface Look {
  icon: Icon;
  tone: Tone;
}

export const MOMENT_LOOKS: Record<Moment['topic'], Look> = {
  run: { icon: Droplet, tone: 'success' },
  freeze: { icon: Snowflake, tone: 'info' },
  leak: { icon: Squirrel, tone: 'danger' },
  repair: { icon: Wrench, tone: 'success' },
  tank: { icon: Cylinder, tone: 'warning' },
  outage: { icon: PowerOff, tone: 'danger' },
  sensor: { icon: BatteryWarning, tone: 'neutral' },
};

export const VERDICT_LOOKS: Record<Verdict['level'], Look> = {
  good: { icon: CircleCheck, tone: 'success' },
  note: { icon: Snowflake, tone: 'info' },
  warning: { icon: CircleAlert, tone: 'warning' },
  danger: { icon: TriangleAlert, tone: 'danger' },
};
