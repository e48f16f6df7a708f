import { useUnits } from '@sugarhouse/client/state/hooks';
import { entryOfBarrel } from '@sugarhouse/core/log/barrels/barrelEntry';
import type { ReactElement } from 'react';
import { BarrelEditor } from '@/components/barrels/BarrelEditor';
import { WithBarrel } from '@/components/barrels/WithBarrel';
import { behindAccount } from '@/components/log/behindAccount';
import { showToast } from '@/components/ui/overlays';
import { useNav } from '@/navigation/hooks';

function EditBarrelScreen(): ReactElement {
  const navigation = useNav();
  const units = useUnits();
  function showSaved(id: string): void {
    navigation.popTo('Barrel', { id });
    showToast({ message: 'Barrel saved' });
  }
  return (
    <WithBarrel>
      {(barrel) => (
        <BarrelEditor barrel={barrel} initial={entryOfBarrel(barrel, units)} onSaved={showSaved} />
      )}
    </WithBarrel>
  );
}

export default behindAccount('Edit barrel', EditBarrelScreen);
