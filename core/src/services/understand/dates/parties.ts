import type { Letter, Passage } from '../layout/letter';
import { neighbour, rowOf } from '../layout/neighbours';
import type { Mention } from './mentions';
import * as wording from './wording';

/** The government's own deadline, as for its brief, is not the holder's. */
export function isOtherPartys({ labels, passage }: Pick<Mention, 'labels' | 'passage'>, letter: Letter): boolean {
  // In a table, the party can stand some cells to the left.
  const row = passage.isProse ? [] : rowOf(letter, passage);
  const party = row.findLast(({ text }) => wording.ONLY_A_PARTY.test(text)) ?? partyHeading(passage, letter);
  const subject =
    party?.text ?? (passage.isProse ? (labels[0] ?? '') : labels.filter((label) => !/waived/i.test(label)).join(' '));
  const governmentAppealed = letter.find(wording.GOVERNMENT_APPEALED).length > 0;
  if (governmentAppealed && wording.OPPOSING_PARTY.test(subject)) return false;
  if (governmentAppealed && wording.APPEALING_PARTY.test(subject)) return true;
  // "Pay the Department by" and "serve it on DHS by" name the government as the receiver.
  const actor = subject.replace(
    /\b(?:to|with|on|upon|(?:received|required|requested|set|directed|issued|specified) by|pay|serve|at)\s+(?:the\s+)?(?:U\.?S\.?\s+)?(?:DHS|Department|government)[\w ]*/gi,
    '',
  );
  const firstParty = /\b(?:you|your|respondent|applicant|parties|party|DHS|government|department)/i.exec(actor);
  const opening = actor.slice(0, (firstParty?.index ?? 0) + 32).replace(/\b(?:to|on) (?:the )?respondent.*/i, '');
  return wording.PARTIES.other.test(opening) && !wording.PARTIES.holder.test(opening) && !/\byou\b/i.test(actor);
}

const namesAParty = ({ text }: Passage) => wording.PARTIES.other.test(text) || wording.PARTIES.holder.test(text);

/** "DHS shall file:" speaks for the lines under it that name nobody. */
function partyHeading(passage: Passage, letter: Letter, reach = 5): Passage | undefined {
  const above = reach && !namesAParty(passage) ? neighbour(letter, passage, 'above') : undefined;
  if (!above) return undefined;
  return wording.PARTY_HEADING.test(above.text) ? above : partyHeading(above, letter, reach - 1);
}
