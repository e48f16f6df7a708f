import type { CalculatorId } from '@sugarhouse/core/calculators/citations';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Blend from 'lucide-react-native/icons/blend';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Funnel from 'lucide-react-native/icons/funnel';
import Gauge from 'lucide-react-native/icons/gauge';
import GitMerge from 'lucide-react-native/icons/git-merge';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pipette from 'lucide-react-native/icons/pipette';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Weight from 'lucide-react-native/icons/weight';
import type { Icon } from '@/constants/theme';

export const CALCULATOR_ICONS: Record<CalculatorId, Icon> = {
  sapToSyrup: Droplets,
  sapValue: HandCoins,
  hydrometer: TestTube,
  drawOff: Thermometer,
  thinning: GlassWater,
  blending: Blend,
  grade: SwatchBook,
  syrupWeight: Weight,
  roConcentrate: Funnel,
  membraneHealth: HeartPulse,
  evaporator: Flame,
  tankVolume: Cylinder,
  payback: PiggyBank,
  pipeVolume: Pipette,
  mainlineSize: GitMerge,
  pumpCfm: Fan,
  lineTightness: Gauge,
  lift: ArrowUpFromLine,
  naturalVacuum: TrendingDown,
  tapsPerTree: TreeDeciduous,
};
