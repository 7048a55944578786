// Cues are phrases to look for in text that came from a photo. They are written in lower case, with
//   (a|b) for a choice, ? after what is optional, ~ for a few words in between, # for a number, ^ and $ for the ends.
// Case, punctuation, lost or stray spaces, and the look-alikes I/l/1 and O/0 make no difference.

/** The form that cues are matched against. It keeps every character's position. */
export const fold = (text: string) =>
  text
    .replace(/[^A-Za-z0-9\n]/g, ' ')
    .toLowerCase()
    .replace(/[l1]/g, 'i')
    .replace(/0/g, 'o');

export const squash = (text: string) => fold(text).replace(/\s/g, '');

const SYMBOLS: Record<string, string> = {
  '(': '(?:',
  '~': '\\b([^\\n]{0,70}?)\\b',
  '#': '[io2-9]+',
  '^': '(?<=^ {0,6})',
  $: '(?= {0,6}$)',
};
const LONG_WORD = 6;

function compile(phrase: string): string {
  return phrase.replace(/ ?~ ?|[a-z0-9]+|[ '-]|[(#^$]/g, (token) => {
    if (!/^[a-z0-9]/.test(token)) return SYMBOLS[token.trim()] ?? ' {0,3}';
    return token.length < LONG_WORD ? fold(token) : [...fold(token)].join(' ?');
  });
}

export interface CueMatch {
  start: number;
  end: number;
  /** The folded words that each ~ stood for. */
  between: string;
}

export interface Cue {
  /** Every match in text that has been folded. */
  findAll(folded: string): CueMatch[];
  /** Whether plain text holds the cue. */
  test(text: string): boolean;
}

/** A cue that matches any of the phrases, as whole words. */
export function cue(...phrases: string[]): Cue {
  const source = phrases.length ? `\\b(?:${phrases.map(compile).join('|')})\\b` : '(?!)';
  const pattern = new RegExp(source, 'gm');
  return {
    findAll(folded) {
      const matches: CueMatch[] = [];
      pattern.lastIndex = 0;
      for (let match; (match = pattern.exec(folded));) {
        matches.push({ start: match.index, end: pattern.lastIndex, between: match.slice(1).join(' ') });
        if (!match[0]) pattern.lastIndex++;
      }
      return matches;
    },
    test: (text) => fold(text).search(pattern) >= 0,
  };
}

/** The id of the cue whose match ends last in the text, and so stands nearest to what follows. */
export function lastCue<Id extends string>(cues: Record<Id, Cue>, text: string): Id | undefined {
  const folded = fold(text);
  let best: { id: Id; end: number } | undefined;
  for (const id of Object.keys(cues) as Id[]) {
    const end = cues[id].findAll(folded).at(-1)?.end;
    if (end !== undefined && (!best || end > best.end)) best = { id, end };
  }
  return best?.id;
}
