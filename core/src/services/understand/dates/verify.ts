import type { Lens } from '../../../utils/reading';
import type { Page } from '../layout/letter';
import { spotsOf, type Strand, weakestOf } from '../layout/strand';
import { isBlurry } from '../pages';

/** Whether a value that was read from the strand can be shown. `valuesIn` reads such values out of a text. */
export type Verify = (
  strand: Strand,
  value: string,
  valuesIn: (text: string) => (string | undefined)[],
) => Promise<boolean>;

/** The least certain character must reach this when every second reading agrees, and when none can be made. */
const WHEN_CONFIRMED = 0.6;
const WHEN_ALONE = 0.9;

/** In "1 2/05/2027" the space may be a misreading. A second reading of only "2/05/2027" would never show it. */
function mayHaveLostADigit(...[{ text, sources }, value, valuesIn]: Parameters<Verify>): boolean {
  const [first, last] = [sources[0], sources.at(-1)];
  const before = /(?:^|[^\d,./:-])(\d) $/.exec(first?.cell.text.slice(0, first.index) ?? '')?.[1];
  const after = /^ (\d)(?![\d:/])/.exec(last?.cell.text.slice(last.index + 1) ?? '')?.[1];
  const rivals = [before && /^\d/.test(text) && before + text, after && /\d$/.test(text) && text + after];
  return rivals.some((rival) => rival && valuesIn(rival).some((other) => other && other !== value));
}

export function verifierFor(pages: Page[], lens?: Lens): Verify {
  return async (strand, value, valuesIn) => {
    const spots = spotsOf(strand);
    const page = pages.find(({ number }) => number === spots[0]?.page);
    if (!page || page.source === 'text') return true;
    const weakest = weakestOf(strand);
    if (weakest < WHEN_CONFIRMED || mayHaveLostADigit(strand, value, valuesIn)) return false;

    // A value that wraps has a spot on each line; each way of reading gives one text for each.
    const parts = lens ? await Promise.all(spots.map((spot) => lens.readAgain(spot))) : [];
    const readings = (parts[0] ?? []).map((_, way) =>
      valuesIn(parts.map((texts) => texts[way] ?? '').join(' ')).filter(Boolean),
    );
    const agreeing = readings.filter((values) => values.includes(value)).length;
    if (readings.some((values) => values.length && !values.includes(value))) return false;
    if (isBlurry(page)) return weakest >= WHEN_ALONE && agreeing > 0 && agreeing === readings.length;
    // Handwriting can be read with confidence and still differently each time.
    return readings.length ? agreeing > 0 : weakest >= WHEN_ALONE;
  };
}
