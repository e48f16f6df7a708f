import { groupBy } from '../../log/sapTotals';
import { OWN_WOODS_NAME } from '../../log/suppliers';
import { nameKey } from '../../maps/places/nameKey';
import { OWN_WOODS_ID, type Supplier } from '../../records/supplier';
import type { Decision } from '../protocol';
import { refuseOver } from '../sheet';
import type { Planning } from './context';

/** Whoever a row's sap came from. */
export interface Party {
  id: string;
  name: string;
  stored?: Supplier;
}

const OWN_WOODS: Party = { id: OWN_WOODS_ID, name: OWN_WOODS_NAME };
const OWN_WORDS =
  /^((own|our|my|home)( own)?( (woods|bush|sugarbush|sap|trees|taps))?|ours|us|me|mine|self|nous|maison|notre erabliere)$/;
const NEW = '(new)';
const FULL_LIST_UP_TO = 40;

const capitals = (name: string): number => name.match(/\p{Lu}\p{Ll}/gu)?.length ?? 0;

/** Who each name in the file is. Case, accents and punctuation do not make a second supplier. */
export function resolveNames(
  names: ReadonlySet<string>,
  { log, decisions, digest }: Planning,
): { partyOf: (name: string) => Party; guesses: Decision[] } {
  const spellings = groupBy([...names], nameKey);
  refuseOver('suppliers', spellings.size);
  const partyOfStored = (stored: Supplier): Party => ({ id: stored.id, name: stored.name, stored });
  const storedParties = log.suppliers.map(partyOfStored);
  const byExactName = new Map(storedParties.map((party) => [party.name, party]));
  const byId = new Map(storedParties.map((party) => [party.id, party]));
  const known = new Map([...storedParties, OWN_WOODS].map((party) => [nameKey(party.name), party]));

  const unknown = new Map<string, Party>();
  for (const [key, written] of spellings) {
    if (known.has(key)) continue;
    const name = written.reduce((best, each) => (capitals(each) > capitals(best) ? each : best));
    unknown.set(key, { id: digest(`supplier|${key}`), name });
  }

  const everyone = [...known, ...unknown];
  const guesses: Decision[] = [];
  const answers = new Map<string, string>();
  for (const [key, party] of unknown) {
    // The id of a supplier that an import made outlives a change of name.
    const renamed = byId.get(party.id);
    const guess = renamed ? nameKey(renamed.name) : OWN_WORDS.test(key) ? nameKey(OWN_WOODS_NAME) : NEW;
    const isOffered = (other: string, { id }: Party): boolean =>
      everyone.length <= FULL_LIST_UP_TO ||
      id === OWN_WOODS_ID ||
      other === guess ||
      other.startsWith(key.slice(0, 4));
    const others = everyone.filter(([other, each]) => other !== key && isOffered(other, each));
    const options = [
      { value: NEW, label: 'A new supplier' },
      ...others.slice(0, FULL_LIST_UP_TO).map(([value, { name }]) => ({ value, label: name })),
    ];
    answers.set(
      key,
      decisions.decide(`name.${key}`, () => ({ label: party.name, options, guess }), guesses)!,
    );
    if (renamed) party.id = digest(`supplier|${key}|${log.suppliers.length}`);
  }

  function follow(key: string, passed: string[] = []): Party {
    const answer = answers.get(key);
    if (answer === undefined) return known.get(key)!;
    if (answer === NEW) return unknown.get(key)!;
    // Two names that are each said to be the other become one supplier.
    const loop = passed.slice(passed.indexOf(key));
    return passed.includes(key) ? unknown.get(loop.sort()[0]!)! : follow(answer, [...passed, key]);
  }
  const parties = new Map([...names].map((name) => [name, byExactName.get(name) ?? follow(nameKey(name))]));
  return { partyOf: (name) => parties.get(name)!, guesses };
}
