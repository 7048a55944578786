import { z } from 'zod';
import senders from '../../../../data/cues/senders.json';
import { cue } from '../../../utils/cue';
import { AGENCIES, type Agency } from '../../../utils/kinds';
import type { Letter } from '../layout/letter';

const SENDERS = z
  .record(
    z.string(),
    z.strictObject({
      agency: z.enum(AGENCIES),
      within: z.string().optional(),
      names: z.array(z.string()).transform((names) => cue(...names)),
    }),
  )
  .parse(senders);

export interface Sender {
  /** The most specific offices named, all of one department. Empty when no agency is named. */
  offices: string[];
  /** Named in a letterhead, footer or signature, and not only in running text. */
  isOnLetterhead: boolean;
  /** Named at the top of a page. */
  isAtHead: boolean;
  agency: Agency;
}

/** The office and every body that it belongs to, ending with its department. */
function lineOf(office: string): string[] {
  const within = SENDERS[office]?.within;
  return within ? [office, ...lineOf(within)] : [office];
}

export function senderOf(letter: Letter): Sender {
  const mentions = Object.entries(SENDERS)
    .flatMap(([office, { names }]) => letter.find(names).map(({ passage }) => ({ office, passage })))
    .sort((a, b) => a.passage.index - b.passage.index);
  const standalone = mentions.filter(({ passage }) => !passage.isProse && !passage.isItem);
  const letterhead = standalone.filter(({ passage }) => passage.depth < 0.2);
  const named = [letterhead, standalone, mentions].find((list) => list.length) ?? [];

  // A court's letter also carries ICE's address, so the first name on the page settles the department.
  const department = named[0] && lineOf(named[0].office).at(-1);
  const inDepartment = [...new Set(named.map(({ office }) => office))].filter((id) => lineOf(id).at(-1) === department);
  const offices = inDepartment.filter((id) => !inDepartment.some((other) => lineOf(other).slice(1).includes(id)));
  return {
    offices,
    isOnLetterhead: standalone.length > 0,
    isAtHead: letterhead.length > 0,
    agency: SENDERS[offices[0] ?? '']?.agency ?? 'other',
  };
}

/** Whether a kind that `expected` offices send can come from this sender. */
export function senderFit(sender: Sender, expected: string[]): 'same' | 'possible' | 'other' {
  if (sender.offices.some((office) => lineOf(office).some((id) => expected.includes(id)))) return 'same';
  const isWithin = expected.some((office) => lineOf(office).some((id) => sender.offices.includes(id)));
  return isWithin || !sender.isOnLetterhead ? 'possible' : 'other';
}
