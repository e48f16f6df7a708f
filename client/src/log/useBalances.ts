import { balancesBySupplier, sumBalances, type Balance } from '@sugarhouse/core/log/balances';
import type { Load } from '@sugarhouse/core/records/load';
import { useMemo } from 'react';
import { useRecordGroups } from '../store/hooks';

// The store keeps a season's array until that season changes, so a save adds up one season and not all.
const seasonBalances = new WeakMap<readonly Load[], Map<string, Balance>>();

function balancesOfSeason(loads: readonly Load[]): Map<string, Balance> {
  let balances = seasonBalances.get(loads);
  if (!balances) seasonBalances.set(loads, (balances = balancesBySupplier(loads, [])));
  return balances;
}

/** Each supplier's balance across all seasons. Undefined until every season has been read. */
export function useBalances(): ReadonlyMap<string, Balance> | undefined {
  const loads = useRecordGroups('load');
  const payments = useRecordGroups('payment');
  return useMemo(
    () =>
      loads &&
      payments &&
      sumBalances([...loads.map(balancesOfSeason), balancesBySupplier([], payments.flat())]),
    [loads, payments],
  );
}
