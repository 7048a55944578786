const PHONE_NUMBER = /\b(?:1-)?\d{3}-\d{3}-\d{4}\b/g;
const HYPHENATED_NUMBER = /(\b\d{1,4}(?:-\d{1,4}){2,3}\b|\b[A-Z]{1,4}-\d{2,4}[A-Z]?\b)/;

export const phoneNumbersIn = (sentence: string): string[] => sentence.match(PHONE_NUMBER) ?? [];

/** The text in pieces, of which every second is a phone or form number. */
export const splitAtNumbers = (text: string) => text.split(HYPHENATED_NUMBER);
