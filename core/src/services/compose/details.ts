import type { Facts, Item } from '../../utils/facts';
import { fill } from '../../utils/fill';
import { unique } from '../../utils/lists';
import type { Words } from '../words';
import { wordsFor } from './catalogue';
import type { Detail } from './explanation';
import { formatDay } from './format';
import { isRenamedScam } from './warning';

type Value = Detail['values'][number];
const own = (text: string | undefined | false): Value[] => (text ? [{ text, quoted: false }] : []);
const quoted = (text: string | undefined): Value[] => (text ? [{ text, quoted: true }] : []);

/** What this letter says that another of its kind would not. */
export function detailsOf(facts: Facts, words: Words): Detail[] {
  const { details, outcomes, media, scamSigns, notes } = words.explanation;
  const daysOf = (role: string) =>
    unique(facts.dates.filter((date) => date.role === role).map(({ date }) => date)).flatMap((day) =>
      own(formatDay(day, words)),
    );
  const application = wordsFor(words.forms, facts.application);
  const values: Partial<Record<keyof typeof details, Value[]>> =
    facts.kind === 'suspected-scam' || isRenamedScam(facts)
      ? { scamSigns: facts.scamSigns.flatMap((sign) => own(scamSigns[sign])) }
      : {
          outcome: own(facts.outcome && outcomes[facts.outcome]),
          application: own(
            application && fill(notes.application, { name: application, form: facts.application ?? '' }),
          ),
          reason: quoted(facts.reason?.text),
          evidence: itemsInWords(facts.evidence, words),
          periods: facts.periods.flatMap(({ quote }) => quoted(quote.text)),
          medium: own(facts.medium && media[facts.medium]),
          place: quoted(facts.place?.text),
          bring: itemsInWords(facts.bring, words),
          cancelled: daysOf('cancelled'),
          validFrom: daysOf('valid-from'),
          [facts.fee?.status === 'paid' ? 'feePaid' : 'feeDue']: own(facts.fee?.amount),
          accessCode: own(facts.hasAccessCode && notes.accessCode),
          formNumber: own(facts.formNumber),
          letterDate: daysOf('notice'),
          pageOrder: own(facts.reordered && notes.reordered),
        };
  return (Object.entries(values) as [keyof typeof details, Value[]][])
    .filter(([, list]) => list.length)
    .map(([id, list]) => ({ id, label: details[id], values: list }));
}

/** The things we know by name, in the reader's language; then the letter's own words, which can ask for more. */
function itemsInWords(items: Item[], words: Words): Value[] {
  const names = unique(items.flatMap(({ ids }) => ids)).flatMap((id) => own(wordsFor(words.items, id)));
  return [...names, ...items.flatMap(({ text }) => quoted(text))];
}
