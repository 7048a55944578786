import { describe, expect, test } from 'vitest';
import { read } from './typed-page';

const USCIS =
  'U.S. Citizenship and Immigration Services\nDayton Field Office\n10 Elm Street\nDayton, OH 45402\n\nDate: 01/04/2027\n';
const COURT = 'EXECUTIVE OFFICE FOR IMMIGRATION REVIEW\nIMMIGRATION COURT\nDate: 01/04/2027\n';
const BOARD = 'Board of Immigration Appeals\nDate of this notice: 01/04/2027\n';

describe('the place', () => {
  const hearing = (text) => `${COURT}\nNOTICE OF MASTER HEARING\n\n${text}`;
  const interview = (text) => `${USCIS}\nInterview Notice\n\n${text}`;

  test.each([
    [
      hearing('Your hearing will be held on March 4, 2027 at 1:00 PM at 12 Oak Plaza, Courtroom 3, before a judge.'),
      '12 Oak Plaza, Courtroom 3',
    ],
    [
      hearing(
        'You must appear on March 4, 2027 at 1:00 PM before an immigration judge at:\n\n12 Oak Plaza, Troy, OH 45373',
      ),
      '12 Oak Plaza, Troy, OH 45373',
    ],
    [interview('Please come to this office on March 4, 2027 at 1:00 PM.'), '10 Elm Street, Dayton, OH 45402'],
    [interview('Your interview of March 4, 2027 at 1:00 PM will take place by video.'), undefined],
  ])('of letter %# is only its address', async (letter, place) => {
    expect((await read(letter)).place?.text).toBe(place);
  });
});

test.each([
  [`${BOARD}\nBRIEFING SCHEDULE\n\nYou have until 02/01/2027 to support the appeal in writing.`, 'file'],
  [`${USCIS}\nNOTICE OF DENIAL\n\nYou can ask for review. It must reach us within 33 days of this decision.`, 'appeal'],
])('the only deadline of letter %# is for what its kind is for', async (letter, purpose) => {
  expect((await read(letter)).dates.find(({ role }) => role === 'deadline').purpose).toBe(purpose);
});

test('the evidence is what is missing, known to us or not, and not how to answer', async () => {
  const { evidence } = await read(`${USCIS}
REQUEST FOR EVIDENCE

We cannot go on without the items checked below.

[x] Your birth certificate
[ ] Your passport

Submit the log of your fishing boat. You must submit the evidence within 30 days of this notice.`);
  expect(evidence.map(({ text }) => text)).toEqual(['Your birth certificate', 'Submit the log of your fishing boat.']);
});

test("a denial's reason is not its standard paragraph on unlawful presence", async () => {
  const { reason } = await read(`${USCIS}
NOTICE OF DENIAL

The record shows that you are present in the United States contrary to law.

The officer found that the diploma is not genuine.`);
  expect(reason.text).toBe('The officer found that the diploma is not genuine.');
});
