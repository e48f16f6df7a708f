import { useLotLetter } from '@sugarhouse/client/barrels/hooks';
import { reissueLotCode } from '@sugarhouse/client/barrels/saveBarrels';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';

/** Asks for a new label where the server found that another barrel already held this one's code. */
export function NewLabelBanner({
  barrel: { id, lotCode, needsNewLabel },
}: {
  barrel: Barrel;
}): ReactElement | null {
  const store = useRecordStore();
  const lotLetter = useLotLetter();
  const navigation = useNav();
  const reissue = useAction(async () => {
    await reissueLotCode(store, id, lotLetter);
    navigation.navigate('BarrelLabel', { id });
  });
  if (!needsNewLabel) return null;
  return (
    <Banner
      tone="danger"
      message={`Another barrel already has the code ${lotCode}. This one needs a code and a label of its own.`}
      action={{ label: 'Get a new code', onPress: reissue.run }}
    />
  );
}
