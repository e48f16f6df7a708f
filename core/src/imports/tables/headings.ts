import { textOf, wordsOf, type Cell } from '../sheet';
import type { Role } from './roles';

/** `amount` and `total` may be sap or money. The rest of the table decides. */
export type Meaning = Role | 'amount' | 'total';

export interface HeadingMatch {
  meaning: Meaning;
  /** Of two columns with one meaning, the higher is taken. */
  rank: number;
}

const anyOf = (words: string): string => `(?:^| )(?:${words})(?= |$)`;
const having = (...groups: string[]): RegExp =>
  new RegExp(`^${groups.map((words) => `(?=.*${anyOf(words)})`).join('')}`);
const just = (words: string): RegExp => new RegExp(`^(?:${words})$`);

const DATE = 'dates?|datetime|timestamp|horodateur|fecha|datum';
const SAP = 'sap|seve|eau|deau';
const SYRUP = 'syrup|sirop';
const SUGAR = 'brix|bx|sugar|sucre|ssc|sweetness|density|densite';
const VOLUME_UNIT = 'gals?|gall?ons?|l|ltrs?|lit(?:re|er|ro)s?|qts?|quarts?';
const VOLUME = `${VOLUME_UNIT}|vol|volume|qty|quantity|quantite|qte`;
const WEIGHT = 'lbs?|pounds?|kgs?|weight|wt|poids|livres';
const MONEY = '[$€¢]|dollars|usd|cad|cents';
const PRICE = 'price|prix|rate|taux|tarif';
const PAID = 'paid|payments?|pmt|paye|paiements?|settled';

/** The rank of a volume that is for each of several trips. */
export const PER_TRIP = -1;

// English and French. The first rule that fits wins; null marks a column that only looks like one of ours.
const RULES: [RegExp, Meaning | null, number?][] = [
  [having('cumul\\w*|cum|running|ytd|to date|so far|balance|solde|per tap|par entaille|ratio|unpaid'), null],
  [having('not paid|non paye|due date|date due|echeance'), null],
  [having(PAID, 'in syrup|en sirop'), null],
  [having('notes?|comments?|commentaires?|remarks?|remarques?|memo|observations?|description'), 'note'],
  [having(`${DATE}|on|le`, PAID), 'paidOn'],
  [having(`${DATE}|on|le`, 'ship|shipped|sold|sale|vente|vendu|expedi\\w*'), 'shippedOn'],
  [having(`${DATE}|on|le`, 'stored|entrepose'), 'storedOn'],
  // A form stamps each row with when it was filled in.
  [having(DATE, 'timestamp|horodateur|entered|entry|created|updated|modified|saisie'), 'date'],
  [having(DATE), 'date', 2],
  [
    just('(?:day|jour|when|filled|packed|drummed|rempli|(?:collected|delivered|received) on)(?: on| le)?'),
    'date',
  ],
  [just('time(?: in| of day)?|heure|hour'), 'time'],
  [just('year|yr|annee|season|saison'), 'year'],
  [just('month|mois'), 'month'],
  [having('basis|rate type'), 'rateBasis'],
  [just('units?|unites?|uom|unit of measure'), 'unit'],
  [just('(?:(?:#|no|number|nb|nombre) (?:of |de )?)?(?:loads|trips|voyages)'), 'trips'],
  [just('first name|given name|prenom'), 'firstName'],
  [just('net pay|(?:total |net )?(?:to pay|a payer)'), 'value', 3],
  [having(`${MONEY}|${PRICE}`, `${WEIGHT}|bulk|${SYRUP}`), 'price'],
  [
    having(`${MONEY}|${PRICE}|${PAID}|pay|cost|value`, `(?:per|par) (?:${VOLUME_UNIT}|${SUGAR}|point|pt|%)`),
    'rate',
    2,
  ],
  [having('flow rate|per (?:hour|hr|min)|vacuum|temp|temperature|taps?|entailles?|phone|email'), null],
  [
    having(
      'boil\\w*|permeate|ro|conc|concentrate|concentre|dumped|start|end|level|depth|capacity|remaining|left',
    ),
    null,
  ],
  [having('to be paid|payments? (?:due|owed|owing)'), 'value'],
  [having('paid to|paye a|payee|sugar ?maker|sugar ?bush'), 'supplier', 2],
  [having('method|mode|paid by|paid with|payment type|how paid|ref|reference'), 'method'],
  [just('(?:check|cheque|chq|ck)(?: (?:#|no|num|number))?'), 'method'],
  [having(`${PAID}|(?:check|cheque) amount`), 'paid'],
  [having('value|valeur|owed|owing|due|cost|cout|payout|total (?:price|prix)|prix total'), 'value', 2],
  [having(SYRUP, SUGAR), 'brix', -1],
  [having(SUGAR), 'brix', 2],
  [having(PRICE), 'rate'],
  [having(MONEY), 'value'],
  [having('transmittance|transmission|lt %|% lt|% t|light'), 'light'],
  [just('%|(?:sap )?(?:%|percent|pct|test)'), 'brix'],
  [having(SYRUP, VOLUME), 'syrup', 2],
  [having(SAP, `${WEIGHT}|buckets?|pails?|inches|cm|ml|oz`), null],
  [having('gross|brut|full weight'), 'gross'],
  [having('tare|empty|drum (?:weight|wt)'), 'tare'],
  [having('(?:per|par) (?:load|trip|voyage)', VOLUME), 'volume', PER_TRIP],
  [having('total', VOLUME), 'volume', 0],
  [having(SAP, VOLUME), 'volume', 3],
  [having(VOLUME_UNIT), 'volume', 2],
  [having('ml|oz|m3|hl|cups?|pints?|buckets?|pails?|chaudieres?|inches|cm'), null],
  [having(VOLUME), 'volume'],
  [having('net'), 'net', 2],
  [having(WEIGHT), 'net'],
  [having('grade|class|classe|categorie'), 'grade', 2],
  [having('colou?r|couleur'), 'grade'],
  [having('suppliers?|fournisseurs?|producer|producteur|seller|vendor|vendeur|farmer'), 'supplier', 3],
  [having('buyer|customer|destination|(?:sold|shipped) to|acheteur|client|packer|vendu a'), 'destination'],
  [having('who|whose|from|source|farm|ferme|name|nom|surname|owner|neighbou?r|hauler|erabliere'), 'supplier'],
  [having(SYRUP), 'syrup'],
  [having(`${SAP}|collected|gathered|recolte`), 'volume'],
  [just('(?:(?:no|numero|code) (?:de |du )?)?(?:lot|batch)(?: (?:code|#|no|number|id))?|code'), 'lot'],
  [having('drums?|barrels?|barils?|serial'), 'drum'],
  [having('status|statut|etat'), 'status'],
  [having('amount|amt|montant'), 'amount'],
  [just('total'), 'total'],
];

const MAX_HEADING_LENGTH = 80;

export function matchHeading(heading: Cell | undefined): HeadingMatch | null {
  const text = textOf(heading);
  if (text === '' || text.length > MAX_HEADING_LENGTH) return null;
  const words = wordsOf(text);
  const [, meaning, rank = 1] = RULES.find(([pattern]) => pattern.test(words)) ?? [];
  return meaning ? { meaning, rank } : null;
}

const KEYS: Meaning[] = ['date', 'paidOn', 'shippedOn', 'lot', 'drum'];
const QUANTITIES: Meaning[] = ['volume', 'syrup', 'gross', 'net', 'paid', 'amount', 'value'];

/** Digits with at most one word, as in `420`, `22 gal` and `8 Mar 2025`. A heading such as `Tank 2 gal` starts with a word. */
const isFigure = (cell: Cell): boolean =>
  typeof cell === 'number' || /^[^\p{L}]*\d[^\p{L}]*$|^\d{1,3}\b/u.test(cell?.trim().slice(0, 40) ?? '');

/** A row of words that names both when or which, and how much. */
export function isHeadingRow(cells: readonly Cell[]): boolean {
  if (cells.length < 2 || cells.some(isFigure)) return false;
  const meanings = cells.map((cell) => matchHeading(cell)?.meaning);
  return [KEYS, QUANTITIES].every((group) => group.some((meaning) => meanings.includes(meaning)));
}
