import { type Cue, type CueMatch, fold } from '../../../utils/cue';
import { quantile } from '../../../utils/lists';
import { type Box, MARK, type PageReading } from '../../../utils/reading';
import { unionOf } from './boxes';
import { chosenText, withTypedMarks } from './marks';
import { paragraphsOf, startsItem } from './paragraphs';
import { type Cell, cellsOf, sliceStrand, spotOf, type Strand } from './strand';

/** A sentence, a heading, or a label or value in a table. Choices that were not ticked are already gone. */
export interface Passage extends Strand {
  /** Its place in `Letter.passages`. */
  index: number;
  paragraph: number;
  page: number;
  box: Box;
  /** From 0 at the top of the page's text to 1 at the bottom of the page. */
  depth: number;
  /** Letter size against the page's running text. */
  size: number;
  /** Running text, not a heading, label or value. */
  isProse: boolean;
  isSmallPrint: boolean;
  /** It opens a bullet, a numbered point or a check box. */
  isItem: boolean;
  isTicked: boolean;
}

export interface Hit extends CueMatch {
  passage: Passage;
}

export interface Letter {
  /** In reading order. */
  passages: Passage[];
  /** The words beside check boxes that could not be read. */
  unclearChoices: string[];
  /** The words beside empty check boxes. */
  rejectedChoices: string[];
  /** Every match of the cue, with its position inside its passage. */
  find(cue: Cue): Hit[];
}

/** A page as it was sent. `number` is its place in the upload. */
export interface Page extends PageReading {
  number: number;
}

// A full stop ends a sentence unless it closes an initial or a short form, as in "U.S. Embassy" or "Jan. 5",
// or is a misread comma, as in "Friday. June 4".
const SENTENCE_END =
  /(?<!\b(?:[A-Za-z]|No|Mr|Mrs|Ms|Dr|St|Ste|Ave|Blvd|Rd|Rm|Apt|Rev|Sec|Dept|Hon|Esq|Inc|vs|Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri)|^\d{1,2})(?!(?<=day)\. ?[A-Z][a-z]+\.? \d)[.!?]["”)]?(?= ?[A-Z][A-Za-z ]| [01][a-z]| \()|(?<=\b[ap]\. ?m)\.(?= (?:The|You|If|Please|This|That|We|Bring|It|Your)\b)/gi;
/** Work on a sentence grows with its length squared, so text with no full stops is cut into pieces. */
const LONGEST_SENTENCE = /[^]{1,1000}/g;
/** A small letter after a full stop, except those whose capital looks the same in a photo. */
const GOES_ON = /^[a-z]|^ (?:[abd-kmnqrty]|within|which|or |until)/;
/** Capitals are taken to be wide, so those of a typewriter seem smaller than they are. */
const smallPrintLimit = (text: string) => 0.88 - (0.24 * text.replace(/[^A-Z]/g, '').length) / text.length;

export function layOut(pages: Page[]): Letter {
  const passages: Passage[] = [];
  const unclearChoices: string[] = [];
  const rejectedChoices: string[] = [];
  let paragraph = 0;
  for (const page of pages) {
    const cells = page.lines
      .filter(({ text }) => text.trim())
      .map((line) => ({ ...line, text: withTypedMarks(line.text), page: page.number }));
    if (!cells.length) continue;
    const usualSize = runningTextSize(cells);
    const area = unionOf(cells.map(({ box }) => box));
    const pageHeight = Math.max(area.height, area.width * 1.25);
    for (const whole of paragraphsOf(cells)) {
      const chosen = chosenText(whole);
      if (chosen.unclear) unclearChoices.push(chosen.unclear);
      if (chosen.rejected) rejectedChoices.push(chosen.rejected);
      const size = (quantile(cellsOf(whole).map(letterSize), 0.5) ?? usualSize) / usualSize;
      const sentences = sentencesOf(chosen);
      paragraph++;
      sentences.forEach((sentence, i) => {
        const { box } = spotOf(sentence);
        const isProse = readsAsProse(sentence.text) || (sentences.length > 1 && readsAsProse(chosen.text));
        passages.push({
          ...sentence,
          index: passages.length,
          paragraph,
          page: page.number,
          box,
          depth: (box.y - area.y) / pageHeight,
          size,
          isProse,
          isSmallPrint: isProse && size < smallPrintLimit(sentence.text) && !whole.text.startsWith(MARK.ticked),
          isItem: i === 0 && startsItem(whole.text),
          isTicked: chosen.ticked,
        });
      });
    }
  }
  return { passages, unclearChoices, rejectedChoices, find: finderFor(passages) };
}

/** The width of an average letter. Unlike a box's height, it does not depend on which letters rise or hang. */
function letterSize(cell: Cell): number {
  const { text } = cell;
  const capitals = text.replace(/[^A-Z]/g, '').length;
  return cell.box.width / (text.length + 0.35 * capitals);
}

/** Small print can fill most of a page, so the running text is the larger of the long lines. */
function runningTextSize(cells: Cell[]): number {
  const long = cells.filter(({ text }) => text.length > 55 && /[a-z]{3}/.test(text));
  return (long.length >= 3 ? quantile(long.map(letterSize), 0.85) : quantile(cells.map(letterSize), 0.5)) || 1;
}

function sentencesOf(paragraph: Strand): Strand[] {
  const ends = [...paragraph.text.matchAll(SENTENCE_END)]
    .map((match) => match.index + match[0].length)
    .filter((end) => !GOES_ON.test(paragraph.text.slice(end, end + 8)));
  return [0, ...ends]
    .map((start, i) => sliceStrand(paragraph, start, ends[i]))
    .flatMap((sentence) =>
      [...sentence.text.matchAll(LONGEST_SENTENCE)].map(({ index, 0: text }) =>
        sliceStrand(sentence, index, index + text.length),
      ),
    )
    .filter(({ text }) => /\w/.test(text));
}

function readsAsProse(text: string): boolean {
  const words = text.split(/\s+/);
  const lowerCase = words.filter((word) => /^[a-z]{2}/.test(word)).length;
  if (/[a-z]{2}[.!?]$/.test(text) && lowerCase >= 2) return true;
  if (/\d{2}\.$/.test(text) && lowerCase >= 4) return true;
  return words.length > 16 || (words.length > 7 && (lowerCase > words.length / 2 || /[A-Z]{2}\.$/.test(text)));
}

/** One pass of a cue over the whole letter is far cheaper than one for each passage. */
function finderFor(passages: Passage[]): Letter['find'] {
  const folded = passages.map(({ text }) => fold(text.replace(/\n/g, ' '))).join('\n');
  const search = (cue: Cue) => {
    let index = 0;
    let offset = 0;
    return cue.findAll(folded).flatMap((match) => {
      let passage = passages[index];
      while (passage && match.start > offset + passage.text.length) {
        offset += passage.text.length + 1;
        passage = passages[++index];
      }
      return passage ? [{ ...match, start: match.start - offset, end: match.end - offset, passage }] : [];
    });
  };
  const found = new Map<Cue, Hit[]>();
  return (cue) => {
    const hits = found.get(cue) ?? search(cue);
    found.set(cue, hits);
    return hits;
  };
}
