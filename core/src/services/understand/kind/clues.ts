import { applicationOf, ownFormsOf } from '../details/forms';
import type { Letter } from '../layout/letter';
import { type Sender, senderOf } from './sender';

export interface Clues {
  sender: Sender;
  /** Form numbers that stand alone in a header or footer. */
  forms: string[];
  application?: string;
}

export const cluesOf = (letter: Letter): Clues => ({
  sender: senderOf(letter),
  forms: ownFormsOf(letter),
  application: applicationOf(letter),
});
