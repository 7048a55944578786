import { bareFacts } from '@notice/core';

export const page = (text = 'a photographed page') => ({ bytes: new TextEncoder().encode(text), mime: 'image/jpeg' });

export const dated = (role, date, more = {}) => ({ id: `${role}-${date}`, role, date, printed: date, ...more });

/** An invented hearing notice. */
export const hearing = (date, more = {}) => ({
  ...bareFacts('court-hearing-master'),
  sender: 'court',
  pageCount: 1,
  aNumbers: ['000111222'],
  dates: [
    dated('hearing', date, {
      id: 'hearing',
      time: '13:00',
      spot: { page: 1, box: { x: 1, y: 2, width: 3, height: 4 }, crop: 'data:image/jpeg;base64,AAAA' },
    }),
  ],
  lines: [{ text: 'Your case has been scheduled for a hearing.', page: 1 }],
  ...more,
});
