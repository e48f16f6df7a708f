import type { SiteStatus } from '@sugarhouse/core/monitoring/siteStatus';
import { verdictOf } from '@sugarhouse/core/monitoring/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { VERDICT_LOOKS } from './looks';

export function VerdictChip({ status }: { status: SiteStatus }): ReactElement {
  const { level, text } = verdictOf(status);
  return (
    <View style={{ flexDirection: 'row', flexShrink: 1 }} testID="site-verdict">
      <Chip label={text} {...VERDICT_LOOKS[level]} />
    </View>
  );
}
