import words from '../../locales/en';
import { bareFacts, compose } from '../../src';

export const spotAt = (y) => ({
  page: 1,
  box: { x: 0, y, width: 100, height: 10 },
  crop: `data:image/png;base64,${y}`,
});
export const dated = (role, date, more) => ({ id: `${role} ${date}`, role, date, printed: date, ...more });
export const quote = (text) => ({ text, page: 1 });
export const letter = (kind, more) => ({ ...bareFacts(kind), pageCount: 1, confidence: 0.95, ...more });
export const explain = (facts, today = '2027-03-01') => compose(facts, words, { language: 'en', today });
