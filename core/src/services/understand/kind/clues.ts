import { applicationOf, ownFormsOf } from '../details/forms';
import type { Letter } from '../layout/letter';
import { type Sender, senderOf } from './sender';

export interface Clues {
  sender: Sender;
  /** Form numbers that stand alone in a header or footer. */
  forms: string[];
  application?: string;
}

export function cluesOf(letter: Letter): Clues {
  const sender = senderOf(letter);
  const application = sender.offices.includes('asylum-office') ? 'I-589' : applicationOf(letter);
  return { sender, forms: ownFormsOf(letter), application };
}
