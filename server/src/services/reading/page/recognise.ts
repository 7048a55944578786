import { MARK } from '@notice/core';
import type { Models } from '../model/sessions';
import type { Grey } from '../pixels';
import { COLUMNS_A_STEP, type Cut, stripOf } from './strip';

export interface Character {
  text: string;
  confidence: number;
  /** Its centre's distance along the line. */
  along: number;
}

/** The model was trained mostly on Chinese and is shy of spaces: this faint a sign of one is enough. */
const SIGN_OF_A_SPACE = 0.015;

const BOXES: string[] = [MARK.empty, MARK.ticked];

export async function recognise({ recognise: model, characters }: Models, image: Grey, cut: Cut): Promise<Character[]> {
  const strip = stripOf(image, cut);
  const scores = await model(strip);
  const space = characters.length - 1;
  const found: Character[] = [];
  let previous = 0;
  let spaceScore = 0;
  for (let step = 0; step * characters.length < scores.length; step++) {
    const row = scores.subarray(step * characters.length, (step + 1) * characters.length);
    const last = found.at(-1);
    // A square D or O can pass for a box, but a box never hangs on to a word.
    const isInWord = last !== undefined && /[A-Za-z]/.test(last.text) && spaceScore <= SIGN_OF_A_SPACE;
    let best = 0;
    for (let i = 1; i < row.length; i++) {
      if ((row[i] ?? 0) > (row[best] ?? 0) && !(isInWord && BOXES.includes(characters[i] ?? ''))) best = i;
    }
    const confidence = best === 0 || best === space ? 0 : confidenceOf(row, best, characters);
    const along = strip.alongAt((step + 0.5) * COLUMNS_A_STEP);
    spaceScore = Math.max(spaceScore, row[space] ?? 0);
    if (best !== 0 && best !== space) {
      // A character lasts for several steps; only a pause or another character ends it.
      if (best === previous && last) last.confidence = Math.max(last.confidence, confidence);
      else {
        if (last && spaceScore > SIGN_OF_A_SPACE && !/[.,;:)]/.test(characters[best] ?? ''))
          found.push({ text: ' ', confidence: 1, along: (last.along + along) / 2 });
        found.push({ text: characters[best] ?? '', confidence, along });
      }
      spaceScore = 0;
    }
    previous = best;
  }
  return found.filter((_, i) => !isStraySpace(found, i));
}

/** The model marks a thin l late, after a faint sign of a space. No word is a lone l. */
const isStraySpace = (characters: Character[], i: number) =>
  i > 0 && characters[i]?.text === ' ' && /^[a-z] l(?![\w'/-])/.test(textOf(characters.slice(i - 1, i + 3)));

export const textOf = (characters: Character[]) => characters.map(({ text }) => text).join('');

/** Whoever reads the text tells these apart by their place, so doubt between them is no doubt. */
const LOOK_ALIKES = ['0Oo', '1lIi|'];

/** A character that straddles two steps shares its score with "no character"; that is less of a doubt than a rival. */
function confidenceOf(scores: Float32Array, best: number, characters: string[]): number {
  const text = characters[best] ?? '';
  const same = LOOK_ALIKES.find((group) => group.includes(text)) ?? text.toLowerCase() + text.toUpperCase();
  const own = characters.reduce((sum, other, i) => (other && same.includes(other) ? sum + (scores[i] ?? 0) : sum), 0);
  return Math.min(1, own + ((scores[0] ?? 0) + (scores.at(-1) ?? 0)) / 2);
}
