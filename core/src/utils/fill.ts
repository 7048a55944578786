const RIGHT_TO_LEFT_LETTER = /[\u0600-\u06ff]/;

/** Keeps a number, form name or printed date in its own order inside right-to-left text. */
export const isolateLeftToRight = (text: string) => `\u2066${text}\u2069`;

/** Puts values into a sentence's `{placeholders}`. Values stay text: they are never searched for placeholders. */
export function fill(sentence: string, values: Record<string, string | number>): string {
  const rightToLeft = RIGHT_TO_LEFT_LETTER.test(sentence);
  return sentence.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) return placeholder;
    if (typeof value === 'number') return String(value);
    return rightToLeft && !RIGHT_TO_LEFT_LETTER.test(value) ? isolateLeftToRight(value) : value;
  });
}
