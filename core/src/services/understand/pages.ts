import type { Doubt } from '../../utils/facts';
import { unique } from '../../utils/lists';
import type { PageReading } from '../../utils/reading';
import { unionOf, widen } from './layout/boxes';
import type { Page } from './layout/letter';

/** Below this mean confidence, digits begin to be misread. */
const SHARP = 0.9;
/** Fewer characters than this are specks, not a letter. */
const FEWEST_CHARACTERS = 30;
const PAGE_NUMBER = /^(?:.{0,60}\b)?page:? ?(\d{1,2}) ?(?:of|\/) ?(\d{1,2})(?!\d).{0,40}$|^(\d{1,2}) ?of ?(\d{1,2})$/i;
const VIEWER_STUB = /please wait[\s\S]*(?:not eventually replaced|pdf viewer)|requires adobe (?:acrobat )?reader/i;

const textOf = (page: PageReading) => page.lines.map(({ text }) => text).join('\n');
const isBlank = (page: PageReading) => textOf(page).replace(/\W/g, '').length < FEWEST_CHARACTERS;
export const isBlurry = (page: PageReading) => page.source === 'image' && page.confidence < SHARP;
const isViewerStub = (page: PageReading) => page.lines.length < 25 && VIEWER_STUB.test(textOf(page));

function numberingOf(page: PageReading) {
  const match = page.lines.map(({ text }) => PAGE_NUMBER.exec(text.trim())).find(Boolean);
  const [printed, total] = [Number(match?.[1] ?? match?.[3]), Number(match?.[2] ?? match?.[4])];
  return printed >= 1 && printed <= total ? { printed, total } : undefined;
}

/** The pages that can be read, in their printed order, and what is wrong with the set. */
export function arrange(readings: PageReading[]): { pages: Page[]; reordered: boolean; doubts: Doubt[] } {
  const sent = readings.map((reading, i) => ({ ...reading, number: i + 1 }));
  const readable = sent.filter((page) => !isBlank(page) && !isViewerStub(page));
  const doubts = sent.flatMap((page): Doubt[] => {
    if (isViewerStub(page)) return [{ reason: 'pdf-form', page: page.number }];
    // A PDF's own empty page is just empty; an empty photo may be a failed one.
    if (isBlank(page))
      return page.source === 'text' && readable.length
        ? []
        : [{ reason: page.lines.length ? 'page-blurry' : 'page-blank', page: page.number }];
    return isBlurry(page) ? [{ reason: 'page-blurry', page: page.number }] : [];
  });

  const numbering = readable.map(numberingOf);
  const numbered = numbering.filter((one) => one !== undefined);
  const total = numbered[0]?.total ?? 0;
  const printed = unique(numbered.map((one) => one.printed));
  const isOneRun = numbered.every((one) => one.total === total) && printed.length === numbered.length;
  // A page with no number of its own, as a first page often is, can be any of the others.
  const absent = Array.from({ length: total }, (_, i) => i + 1).filter((number) => !printed.includes(number));
  if (absent.length > sent.length - numbered.length)
    doubts.push({ reason: 'page-missing', page: absent[sent.length - numbered.length] });

  const spare = [...absent];
  const places = numbering.map((one, i) => one?.printed ?? spare.shift() ?? total + i + 1);
  const pages = isOneRun
    ? readable.toSorted((a, b) => (places[readable.indexOf(a)] ?? 0) - (places[readable.indexOf(b)] ?? 0))
    : readable;
  return { pages, reordered: pages.some((page, i) => page !== readable[i]), doubts };
}

/** Two lines can end at a fold or a shadow by chance, so two count only where a date to act on may be lacking. */
export function coveredSpots(pages: Page[], mayLackADate: boolean): Doubt[] {
  return pages.flatMap(({ number: page, covered = [] }) => {
    if (covered.length < (mayLackADate ? 2 : 3)) return [];
    const line = covered[0]?.height ?? 0;
    return { reason: 'page-covered', page, spot: { page, box: widen(unionOf(covered), 10 * line, 2 * line) } };
  });
}
