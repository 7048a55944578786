import english from '../../../locales/en';
import { unique } from '../../utils/lists';
import type { ReplyKind } from '../../utils/questions';
import { isPredictive } from '../compose';
import { linksFor } from '../links';
import { removeSecrets, SECRET_MARK } from '../secrets';
import { type Asked, type Draft, type Letter, letterOf } from './letter';
import { topicOf } from './match';
import { AROUND } from './replies/around';
import { ATTENDING } from './replies/attending';
import { DECLINING } from './replies/declining';
import { exceptionFor } from './replies/exceptions';
import { LETTER_ITSELF } from './replies/letter-itself';
import { kindOfTopic, type Topic } from './topics';

export type { Asked };

export interface Reply {
  kind: ReplyKind;
  /** Paragraphs, with an empty line between them. */
  text: string;
  links: { title: string; url: string }[];
}

const REPLIES: Record<Topic, (letter: Letter) => Draft> = { ...ATTENDING, ...LETTER_ITSELF, ...AROUND, ...DECLINING };
const MOST_LINKS = 2;

/** A reply repeats the explanation's warnings, so that it never sounds surer than the explanation does. */
function warningsOf({ facts, explanation, say }: Letter) {
  if (facts.kind === 'suspected-scam') return [say.scamWarning];
  if (!explanation.uncertain) return [];
  return [say.checkLetter, ...(explanation.warning?.reasons.slice(0, 1).map(({ text }) => text) ?? [])];
}

export function composeReply(topic: Topic, asked: Asked, options = { mayQuote: true }): Reply {
  const letter = letterOf(asked, options);
  const { parts, links, kind = kindOfTopic(topic) } = exceptionFor(topic, letter) ?? REPLIES[topic](letter);
  return {
    kind,
    text: unique([...parts, ...warningsOf(letter)].filter(Boolean)).join('\n\n'),
    links: links ? linksFor(links, asked.words, asked.allowList) : letter.explanation.sourceLinks.slice(0, MOST_LINKS),
  };
}

/** Answers from the letter's facts and the catalogue. Nothing of the question is repeated in the reply. */
export function replyTo(typed: Asked): Reply {
  const asked = { ...typed, question: removeSecrets(typed.question).text };
  const topic = asked.question.includes(SECRET_MARK) ? 'credentials' : topicOf(asked.question);

  for (const mayQuote of [true, false]) {
    const reply = composeReply(topic, asked, { mayQuote });
    // Quotes are English in every language.
    if (![asked.words, english].some((words) => isPredictive(reply.text, words))) return reply;
  }
  const { refuse, legalHelp } = asked.words.chat;
  const links = linksFor(['pro-bono'], asked.words, asked.allowList);
  return { kind: 'no-prediction', text: `${refuse.prediction}\n\n${legalHelp}`, links };
}
