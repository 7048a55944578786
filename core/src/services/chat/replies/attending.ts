import type { Item } from '../../../utils/facts';
import type { KindId } from '../../../utils/kinds';
import { unique } from '../../../utils/lists';
import { wordsFor } from '../../compose/catalogue';
import type { Letter, Replies } from '../letter';
import { allDates, endDates, keyDate } from './dates';

// When and where to go, what to bring, and what if that goes wrong.

const NEVER_EXTENDED: KindId[] = ['uscis-rfe', 'uscis-intent-to-deny'];
const INTERPRETER_PROVIDED: KindId[] = ['fear-interview'];
const WHAT_HAPPENS: Partial<Record<KindId, keyof Letter['say']['expect']>> = {
  'court-hearing-master': 'master',
  'notice-to-appear': 'master',
  'asylum-referral': 'master',
  'court-hearing-individual': 'individual',
  'uscis-biometrics': 'biometrics',
  'uscis-interview': 'interview',
  'uscis-naturalization-interview': 'interview',
  'asylum-interview': 'interview',
  'visa-interview': 'interview',
};

const WAY_TO_SEND = /\b(?:mail|send|submit|return|upload)\b.*\b(?:address|online|account|box|envelope|office)\b/i;

const hasVisit = ({ explanation }: Letter) =>
  explanation.keyDates.some(({ kind }) => kind !== 'deadline' && kind !== 'other');

/** We read the letter, are sure of it, and it calls the holder nowhere, now or later. */
const callsNowhere = (letter: Letter) =>
  !hasVisit(letter) &&
  !letter.explanation.uncertain &&
  letter.facts.pageCount > 0 &&
  !letter.facts.dateToBeSet &&
  !WHAT_HAPPENS[letter.facts.kind];

const hasOnlyDeadline = (letter: Letter) =>
  !hasVisit(letter) && letter.explanation.keyDates.some(({ kind }) => kind === 'deadline');

/** Each thing in the reader's language where we know it, and always in the letter's own words. */
function listOf(items: Item[], letter: Letter): string {
  const lines = items.map(({ ids, text }) =>
    [...unique(ids.map((id) => wordsFor(letter.words.items, id))), letter.quoted(text)].filter(Boolean),
  );
  return lines
    .filter((line) => line.length)
    .map((line) => `• ${line.join('\n')}`)
    .join('\n');
}

/** What missing a hearing or appointment can cost. For other letters, the catalogue says why they matter. */
function consequence(letter: Letter): string {
  const { office, say, explanation, facts } = letter;
  if (hasVisit(letter) || facts.dateToBeSet) return say.miss[office];
  return explanation.whyItMatters;
}

function howToReschedule(letter: Letter): string[] {
  const { office, facts, say } = letter;
  if (NEVER_EXTENDED.includes(facts.kind)) return [say.reschedule.noExtension];
  // Nobody should wait for an answer to such a request while the time to appeal or to leave runs out.
  if (hasOnlyDeadline(letter) && facts.dates.some(({ purpose }) => purpose === 'appeal' || purpose === 'depart'))
    return [letter.explanation.whyItMatters, letter.words.explanation.steps.lawyerToday];
  if (callsNowhere(letter) && !hasOnlyDeadline(letter)) return [say.date.notFound, letter.explanation.summary];
  if (facts.kind === 'uscis-biometrics') return [say.reschedule.biometrics, say.reschedule.stands];
  const officeHasRule = office === 'court' ? !facts.kind.startsWith('bia-') : office === 'uscis' && hasVisit(letter);
  return [say.reschedule[officeHasRule && office !== 'ice' ? office : 'other'], say.reschedule.stands];
}

function interpreterRule({ office, facts, say }: Letter): string {
  if (facts.kind === 'asylum-interview') return say.interpreter.asylum;
  return office === 'court' || INTERPRETER_PROVIDED.includes(facts.kind)
    ? say.interpreter.provided
    : say.interpreter.other;
}

function whereToGo({ facts, say, quoted }: Letter) {
  const place = quoted(facts.place?.text);
  return [place ? `${say.place.found}\n${place}` : say.place.notFound, facts.medium && say.place[facts.medium]];
}

/** On a letter that asks for papers, "where?" and "online?" are about sending them. */
const asksForPapers = (letter: Letter) => !hasVisit(letter) && letter.facts.evidence.length > 0;

function howToSend(letter: Letter) {
  const { say, quote, facts } = letter;
  const way = quote(facts.lines.filter(({ text }) => WAY_TO_SEND.test(text))) ?? say.place.notFound;
  return { parts: [way, say.send.arrive, ...keyDate(letter)], links: [letter.contact] };
}

export const ATTENDING = {
  when: (letter) => ({ parts: allDates(letter), links: [letter.checker] }),
  dateOrder: (letter) => ({ parts: [letter.say.date.order, ...allDates(letter)] }),
  expiry: (letter) => ({ parts: endDates(letter) }),
  where: (letter) =>
    asksForPapers(letter) && !letter.facts.place
      ? howToSend(letter)
      : { parts: [...whereToGo(letter), ...keyDate(letter)], links: [letter.contact] },
  medium: (letter) =>
    asksForPapers(letter)
      ? howToSend(letter)
      : {
          parts: letter.facts.medium ? whereToGo(letter).reverse() : [letter.say.place.mediumNotFound],
          links: [letter.contact],
        },
  bring(letter) {
    const { facts, say } = letter;
    const [bring, send] = [listOf(facts.bring, letter), listOf(facts.evidence, letter)];
    if (bring) return { parts: [say.bring.found, bring, letter.words.explanation.notes.itemsNamed] };
    return {
      parts: send
        ? [say.send.found, send]
        : [callsNowhere(letter) && say.place.notFound, say.bring.usual, ...keyDate(letter)],
    };
  },
  send(letter) {
    const { facts, say } = letter;
    const list = listOf(facts.evidence, letter);
    const found = list ? [say.send.found, list] : [say.send.notFound];
    return { parts: [...found, facts.kind === 'uscis-rfe' && say.send.together, say.send.arrive, ...keyDate(letter)] };
  },
  miss: (letter) => ({ parts: [consequence(letter), ...keyDate(letter)], links: ['pro-bono'] }),
  missed: (letter) => ({ parts: [letter.say.miss.already, consequence(letter)], links: ['pro-bono', letter.checker] }),
  late: (letter) => ({
    parts: [
      !callsNowhere(letter) && letter.say.miss.late,
      consequence(letter),
      ...howToReschedule(letter),
      ...keyDate(letter),
    ],
    links: [letter.contact],
  }),
  reschedule: (letter) => ({ parts: [...howToReschedule(letter), ...keyDate(letter)], links: [letter.contact] }),
  interpreter: (letter) => ({ parts: [interpreterRule(letter), letter.say.interpreter.papers] }),
  family: ({ office, say }) => ({ parts: [say.family[office === 'court' ? 'court' : 'other'], say.family.guests] }),
  expect(letter) {
    const { facts, say, explanation } = letter;
    const event = WHAT_HAPPENS[facts.kind];
    const parts = event ? [say.expect[event], say.expect.arrive] : [explanation.summary, ...explanation.nextSteps];
    return { parts: [...parts, ...keyDate(letter)] };
  },
  arrive: (letter) => ({
    parts: [callsNowhere(letter) ? letter.say.place.notFound : letter.say.expect.arrive, ...keyDate(letter)],
    links: [letter.contact],
  }),
} satisfies Replies;
