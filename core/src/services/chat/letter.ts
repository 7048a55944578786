import { type Facts, MOST_QUOTED, type Quote } from '../../utils/facts';
import { fill, isolateLeftToRight } from '../../utils/fill';
import type { Agency } from '../../utils/kinds';
import { isRightToLeft } from '../../utils/languages';
import type { ReplyKind } from '../../utils/questions';
import { compose } from '../compose';
import type { Reader } from '../compose/compose';
import { isRenamedScam } from '../compose/warning';
import type { LinkId } from '../links';
import { SECRET_MARK } from '../secrets';
import type { Words } from '../words';
import { fitToQuote } from './quotes';
import type { Topic } from './topics';

export interface Asked extends Reader {
  question: string;
  facts: Facts;
  words: Words;
}

/** Paragraphs. Those that do not apply are left empty. */
export type Parts = (string | false | undefined)[];

export interface Draft {
  parts: Parts;
  /** Without these, the letter's own official links are given. */
  links?: LinkId[];
  /** Replaces the topic's usual kind. */
  kind?: ReplyKind;
}

export type Letter = ReturnType<typeof letterOf>;
export type Replies = Partial<Record<Topic, (letter: Letter) => Draft>>;

interface Office {
  /** Whose rules apply. */
  office: 'court' | 'uscis' | 'ice' | 'other';
  /** Where to look a case up, where to reach the office, and where its own sign-in is. */
  checker: LinkId;
  contact: LinkId;
  account: LinkId;
}

const ANY: Office = { office: 'other', checker: 'case-status', contact: 'general', account: 'uscis-account' };
const COURT: Office = { ...ANY, office: 'court', checker: 'court-status', contact: 'find-court' };
const OFFICES: Record<Agency, Office> = {
  court: COURT,
  benefits: { ...ANY, office: 'uscis' },
  enforcement: { ...ANY, office: 'ice', checker: 'court-status', contact: 'ice-contact' },
  homeland: { ...ANY, checker: 'court-status', contact: 'ice-contact' },
  border: { ...ANY, checker: 'i94', contact: 'deferred-inspection' },
  state: { office: 'other', checker: 'visa-status', contact: 'nvc', account: 'visa-status' },
  other: ANY,
};
/** Other agencies send these, but what follows them happens in court. */
const LEADS_TO_COURT: Facts['kind'][] = ['notice-to-appear', 'asylum-referral'];

const ZONE = /^[a-z .]{1,30}$/i;
const MOST_DATES = 1000;

/** The client sends the facts back, and could send more than any letter holds. */
const withinBounds = (facts: Facts): Facts => ({
  ...facts,
  dates: facts.dates
    .slice(0, MOST_DATES)
    .map((date) => ({ ...date, zone: ZONE.test(date.zone ?? '') ? date.zone : undefined })),
  bring: facts.bring.slice(0, MOST_QUOTED.items),
  evidence: facts.evidence.slice(0, MOST_QUOTED.items),
  lines: facts.lines.slice(0, MOST_QUOTED.lines).filter(({ text }) => text.length <= MOST_QUOTED.lineLength),
});

/** All that a reply may draw on. Text from the letter reaches a reply only through `quoted` and `quote`. */
export function letterOf({ question, facts: sent, words, ...reader }: Asked, { mayQuote }: { mayQuote: boolean }) {
  const facts = withinBounds(isRenamedScam(sent) ? { ...sent, kind: 'suspected-scam' } : sent);
  const explanation = compose(facts, words, reader);

  function quoted(text: string | undefined) {
    // A suspected scam's addresses, amounts and demands are never repeated.
    const fit = mayQuote && facts.kind !== 'suspected-scam' ? fitToQuote(text) : undefined;
    return fit && isRightToLeft(reader.language) ? isolateLeftToRight(fit) : fit;
  }

  return {
    ...(LEADS_TO_COURT.includes(facts.kind) ? COURT : OFFICES[explanation.agency]),
    question,
    hadSecret: question.includes(SECRET_MARK),
    facts,
    explanation,
    words,
    say: words.chat,
    quoted,
    /** The first of these that is fit to quote, with its page. */
    quote(choices: Quote[]) {
      const choice = choices.find(({ text }) => quoted(text));
      return choice && `${fill(words.chat.quote, { page: choice.page })}\n“${quoted(choice.text)}”`;
    },
  };
}
