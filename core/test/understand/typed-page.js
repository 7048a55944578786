import { understand } from '../../src/understand';

export const TODAY = '2027-01-06';
const LINE = 20;
const CHARACTER = 8;

/**
 * A page from typewriter text: three spaces or more separate cells, and columns line up as they are typed.
 * A line that begins with ~ is small print. In a page from an image, ¿ before a character makes it a doubtful one.
 */
export function typedPage(text, { source = 'text', confidence = 0.99 } = {}) {
  const lines = text.split('\n').flatMap((row, index) => {
    const width = row.startsWith('~') ? CHARACTER * 0.75 : CHARACTER;
    return [...row.replace(/^~/, '').matchAll(/\S+(?: {1,2}\S+)*/g)].map((match) => {
      const characters = match[0].match(/¿?[^¿]/g);
      const x = match.index * width;
      return {
        text: match[0].replaceAll('¿', ''),
        box: { x, y: index * LINE, width: characters.length * width, height: LINE * 0.8 },
        confidences: characters.map((character) => (character.length > 1 ? 0.4 : confidence)),
        centres: characters.map((_, i) => x + (i + 0.5) * width),
      };
    });
  });
  return { width: 900, height: 1200, source, confidence, lines };
}

/** The facts of a letter whose pages are typed out. */
export const read = (...pages) =>
  understand(
    pages.map((page) => (typeof page === 'string' ? typedPage(page) : page)),
    TODAY,
  );

const SHOWN = ['hearing', 'biometrics', 'appointment', 'deadline', 'expiry'];

/** The dates that the holder is shown, as `hearing 2027-03-04 08:30`; a calculated one ends in `counted`. */
export const keyDates = (facts) =>
  facts.dates
    .filter(({ role }) => SHOWN.includes(role))
    .map(({ role, date, time, sum }) => [role, date, time, sum && 'counted'].filter(Boolean).join(' '));

export const doubts = (facts) => facts.doubts.map(({ reason }) => reason);
