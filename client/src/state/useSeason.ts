import { seasonIdOfYear, seasonYearOf } from '@sugarhouse/core/records/season';
import { toLocalDate } from '@sugarhouse/core/units/dates';
import { createContext, useCallback, useContext } from 'react';
import { seasonChosen } from './appState';
import { useAppState, useRuntime } from './hooks';

export interface SeasonChoice {
  year: number;
  chooseYear: (year: number) => void;
}

/** Read-only screens choose their season apart from the user's own log. */
export const ViewedSeasonContext = createContext<SeasonChoice | null>(null);

export const currentSeasonYear = (): number => seasonYearOf(toLocalDate(new Date()));

/** The season that the log, barrels and stats all show. */
export function useSeason(): SeasonChoice & { seasonId: string } {
  const { state } = useRuntime();
  const ownYear = useAppState(({ season }) => season.year) ?? currentSeasonYear();
  const chooseOwnYear = useCallback((year: number) => void state.dispatch(seasonChosen(year)), [state]);
  const { year, chooseYear } = useContext(ViewedSeasonContext) ?? {
    year: ownYear,
    chooseYear: chooseOwnYear,
  };
  return { year, chooseYear, seasonId: seasonIdOfYear(year) };
}
