import { type Cue, cue } from '../../utils/cue';
import type { Hit, Letter } from './layout/letter';

const CONDITION = cue(
  'if',
  'unless',
  'whether',
  'in the event',
  'in case',
  'should (you|the|we|a)',
  '(failure|failing) to',
  'otherwise',
  '(asks|seeks|requests|applied) to be|an order that',
  '(argue(s|d)|contends|urge(s|d)|move(s|d)|asked|asking) that|(department|dhs|government|respondent) (asks|requests|requested) that( the| this| these|$)',
  '^(when|once|until) (you|your|we|the|a|an|this|it|uscis)',
  '(when|once|as soon as) (it|one|they)',
  '^(after|before) (you|your)',
  '(anyone|someone|people|those|persons?|aliens?|applicants|respondents|(a|an|any|each|every) (applicant|respondent)) (who|that|whose)',
  '^(a person|an alien|anyone|someone|any)',
);
const UNREAL = cue(
  'may',
  'might',
  'could',
  'can',
  'would',
  'will',
  'not',
  'no',
  'never',
  'cannot',
  'nor',
  'neither',
  'without',
  'nothing',
);
const EARLIER_LETTER = cue(
  '((issued|sent|mailed|served) (you |to you )?(a|our|the)|(response|responded|reply) to (our|the)|#) notice of$',
);
const DECIDES = cue('(granted|approved|denied)$');
/** In "the motion to pretermit asylum is granted", it is not asylum that is granted. */
const SIDE_REQUEST = cue(
  '(motion|request) ~ to (continue|extend|change|reschedule|postpone|amend|withdraw|accept|file|reopen|pretermit|waive|expedite)',
  '(^|and )your request$',
  'extension of time|continuance|fee waiver|leave to apply',
);
const PAST_RULING = /\b(?:was|were) (?:granted|terminated|dismissed|administratively closed|ordered removed)\b/i;
const GIVES_ITS_DAY = /^(?: in absentia| to [A-Z]\w+| by [a-z ]{1,30}?)? (?:on|in) (?:[A-Z][a-z]+\.? )?\d/;
const WORDS_THAT_BIND = 5;

/** Whether the match states something, rather than denying it or saying what could happen. */
export function isStated({ passage, start, end, between }: Hit): boolean {
  const before = passage.text.slice(0, start);
  const clause = before.split(/[,;:]| (?:and|but|so) /).at(-1) ?? '';
  const justBefore = clause.trim().split(' ').slice(-WORDS_THAT_BIND).join(' ');
  return (
    !CONDITION.test(before) &&
    !EARLIER_LETTER.test(before) &&
    !(
      DECIDES.test(passage.text.slice(start, end)) && SIDE_REQUEST.test(before.split(/;|, and | and the /).at(-1) ?? '')
    ) &&
    !CONDITION.test(`- x ${between}`) &&
    !UNREAL.test(`${justBefore} ${between}`.replace(/\bmay +[io\d]{1,2}\b|\bno\.? ?:? ?a?\d/gi, '')) &&
    !/^[ ,]*(?:only )?(?:if|unless)\b/i.test(passage.text.slice(end))
  );
}

/** The places where the letter states the cue. */
export const statementsOf = (letter: Letter, statement: Cue) => letter.find(statement).filter(isStated);

export const isConditional = (text: string) => CONDITION.test(text);

/** "A motion was granted on 2 February" is the history of a case, not what the judge now rules. */
export function isEarlierRuling({ passage: { text }, start, end }: Hit): boolean {
  const isInThePast = PAST_RULING.test(text.slice(Math.max(0, start - 5), end));
  return isInThePast && (/^On (?:[A-Z][a-z]+\.? )?\d/.test(text) || GIVES_ITS_DAY.test(text.slice(end)));
}
