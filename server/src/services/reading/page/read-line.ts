// Plain words read as well from a smaller, quicker strip. Digits have no spelling to hold them together
// ("2027" can come out as "207"), so they are read again at full size, and so is every doubtful word.
import type { Models } from '../model/sessions';
import type { Grey } from '../pixels';
import { type Curve, lengthOf } from './curves';
import { type Character, recognise } from './recognise';

interface Stretch {
  from: number;
  to: number;
}

const QUICK = { rows: 32, stretch: 0.93 };
const SURE = 0.85;
/** A line of fewer pixels, as in a messenger's copy, has no detail to spare. */
const FEWEST_ROWS = 24;
const WIDEST_STRETCH = 1.4;

// These are in line heights.
/** Room at the ends keeps a last full stop. */
const MARGIN = 0.15;
/** Reading this much costs no more than one more run of the model. */
const SHORT = 4;
/** Between letters whose centres are this far apart, two readings agree on what lies to each side. */
const CLEAR_GAP = 0.5;
/** Characters that stand closer than this are stretched for the second reading, or some would be lost. */
const ROOMY_PITCH = 0.36;

export async function readLine(models: Models, image: Grey, curve: Curve): Promise<Character[]> {
  const { height } = curve;
  const whole = { from: -MARGIN * height, to: lengthOf(curve) + MARGIN * height };
  if (height < FEWEST_ROWS || lengthOf(curve) < SHORT * height) return recognise(models, image, { curve, ...whole });

  let characters = await recognise(models, image, { curve, ...whole, ...QUICK });
  const pitch = lengthOf(curve) / height / characters.length;
  const stretch = Math.min(WIDEST_STRETCH, Math.max(1, ROOMY_PITCH / pitch));
  for (const { from, to } of doubtfulStretches(characters, whole, height)) {
    const around = { from: Math.max(whole.from, from - height), to: Math.min(whole.to, to + height) };
    const again = await recognise(models, image, { curve, ...around, stretch });
    characters = [
      ...characters.filter(({ along }) => along <= from),
      ...again.filter(({ along }) => along > from && along < to),
      ...characters.filter(({ along }) => along >= to),
    ];
  }
  return characters;
}

const isDoubtful = ({ text, confidence }: Character) =>
  /[a-z]/i.test(text) ? confidence < SURE : !/[ .,;:'’"-]/.test(text);

/** The stretches to read again, each from one clear space to another. */
export function doubtfulStretches(characters: Character[], whole: Stretch, height: number): Stretch[] {
  const gapAt = (i: number) => (characters[i + 1]?.along ?? 0) - (characters[i - 1]?.along ?? 0);
  const spaces = characters.filter(({ text }, i) => text === ' ' && gapAt(i) > CLEAR_GAP * height);
  const stretches: Stretch[] = [];
  for (const { along } of characters.filter(isDoubtful)) {
    const from = spaces.findLast((space) => space.along < along)?.along ?? whole.from;
    const to = spaces.find((space) => space.along > along)?.along ?? whole.to;
    const last = stretches.at(-1);
    if (last && from - last.to < SHORT * height) last.to = to;
    else stretches.push({ from, to });
  }
  return stretches;
}
