import { describe, expect, test } from 'vitest';
import { understand } from '../../src/understand';
import { doubts, keyDates, read, TODAY, typedPage } from './typed-page';

const hearing = (body) =>
  `BOSTON IMMIGRATION COURT\n\nDate: 01/04/2027\n\nNOTICE OF MASTER CALENDAR HEARING\n\n${body}`;
const request = (body, date = 'Notice Date: 01/04/2027') =>
  `U.S. Citizenship and Immigration Services\n\n${date}\n\nREQUEST FOR EVIDENCE\n\n${body}`;
const answer = async (...pages) => {
  const facts = await read(...pages);
  return [...keyDates(facts), ...doubts(facts)];
};
const JUNE = 'hearing 2027-06-01 13:00';

describe('the hearing date', () => {
  test.each([
    ['under its label', 'Date of birth     Hearing date     Time\n03/04/1990        06/01/2027       1:00 PM'],
    ['beside its label', 'Hearing date:     06/01/2027\nHearing time:     1:00 PM'],
    ['after its time', 'Your hearing will be held at 1:00 PM on June 1, 2027.'],
    [
      'wrapped over two lines',
      'The judge has looked at the calendar and will hear you on Tuesday, June\n1, 2027 at 1:00 PM.',
    ],
    ['after a move', 'Your hearing has been moved from March 4, 2027 at 8:30 AM to June 1, 2027 at 1:00 PM.'],
    ['after an old date', 'Your hearing on March 4, 2027 at 8:30 AM has been rescheduled to June 1, 2027 at 1:00 PM.'],
    ['before an old date', 'Come on June 1, 2027 at 1:00 PM instead of March 4, 2027 at 8:30 AM.'],
    [
      'in a table of old and new',
      'Original hearing     07/06/2027     8:30 AM\nNew hearing          06/01/2027     1:00 PM',
    ],
    ['beside a ticked box', '☐ March 4, 2027 at 8:30 AM\n☒ June 1, 2027 at 1:00 PM'],
  ])('is found %s', async (_, body) => expect(await answer(hearing(body))).toEqual([JUNE]));

  test.each([
    ['a wrong weekday', 'Your hearing is on Monday, June 1, 2027 at 1:00 PM.', ['date-conflict']],
    ['a year far away', 'Your hearing is on June 1, 2077 at 1:00 PM.', ['date-conflict']],
    ['a year before the letter', 'Hearing date:     06/01/2021\nTime:     1:00 PM', ['date-conflict']],
    ['a lost digit', 'Your hearing is on June ?, 2027 at 1:00 PM.', ['date-unreadable']],
    ['no date beside the label', 'Hearing date:\nTime:     1:00 PM', ['date-missing']],
    ['no AM or PM', 'Your hearing is on June 1, 2027 at 1:00.', ['hearing 2027-06-01', 'time-unreadable']],
    [
      'two dates and no word on which holds',
      'Your hearing is on March 4, 2027 at 8:30 AM.\n\nYour hearing is on June 1, 2027 at 1:00 PM.',
      ['hearing 2027-03-04 08:30', JUNE, 'date-conflict'],
    ],
  ])('is doubted with %s', async (_, body, expected) => expect(await answer(hearing(body))).toEqual(expected));

  test('"to be set" is no date and no doubt', async () => {
    const facts = await read(hearing('You must appear on a date to be set at a time to be set.'));
    expect([facts.dateToBeSet, keyDates(facts), doubts(facts)]).toEqual([true, [], []]);
  });

  test('stays a key date after it has passed', async () => {
    const facts = await understand([typedPage(hearing('Your hearing is on June 1, 2027 at 1:00 PM.'))], '2028-01-01');
    expect(keyDates(facts)).toEqual([JUNE]);
  });

  test('a deadline can run back from it', async () => {
    const body =
      'Your hearing is on June 1, 2027 at 1:00 PM. You must file all evidence at least 15 days before the hearing.';
    expect(await answer(hearing(body))).toEqual([JUNE, 'deadline 2027-05-17 counted']);
  });
});

describe('a printed period', () => {
  test('shows its sum and the alternative by mail', async () => {
    const facts = await read(request('You must respond within 30 days (33 if mailed) of the date of this letter.'));
    expect(facts.dates.find(({ sum }) => sum)).toMatchObject({
      date: '2027-02-03',
      sum: { amount: 30, unit: 'days', from: '2027-01-04', ifMailed: { amount: 33, date: '2027-02-06' } },
    });
  });

  test('is not counted from a date that is not printed', async () => {
    expect(await answer(request('You must respond within 30 days of the date of this letter.', ''))).toEqual([
      'period-uncounted',
    ]);
  });

  test('about moving house or waiting for mail is no deadline', async () => {
    const body =
      'If you move, you must tell us within 10 days. If you do not receive a card within 30 days, contact us.';
    expect(await answer(request(body))).toEqual(['date-missing']);
  });
});

describe('a date read from a photo', () => {
  const photo = (body) => typedPage(hearing(body), { source: 'image' });
  const lensReading = (date) => ({
    readAgain: async () => [`${date} 1:00 PM`],
    crop: async () => 'data:image/jpeg;base64,',
  });
  const page = photo('Your hearing is on June 1, 2027 at 1:00 PM.');

  test('is shown with its crop when a second reading agrees', async () => {
    const facts = await understand([page], TODAY, lensReading('June 1, 2027'));
    expect(keyDates(facts)).toEqual([JUNE]);
    expect(facts.dates.at(-1).spot.crop).toMatch(/^data:image/);
  });

  test('is withheld when a second reading differs, and the crop is shown instead', async () => {
    const facts = await understand([page], TODAY, lensReading('June 7, 2027'));
    expect([keyDates(facts), doubts(facts)]).toEqual([[], ['date-unreadable']]);
    expect(facts.doubts[0].spot.crop).toMatch(/^data:image/);
    expect(facts.confidence).toBeLessThan(0.6);
  });

  test('is withheld when no second reading finds a date, as with handwriting', async () => {
    const facts = await understand([page], TODAY, lensReading('117/27'));
    expect([keyDates(facts), doubts(facts)]).toEqual([[], ['date-unreadable']]);
  });

  test('is withheld when one digit is faint', async () => {
    expect(await answer(photo('Your hearing is on June 1¿8, 2027 at 1:00 PM.'))).toEqual(['date-unreadable']);
  });
});

test('a period that a judge "hereby" orders is counted', async () => {
  const order = `BOSTON IMMIGRATION COURT\n\nDate: 01/04/2027\n\nSCHEDULING ORDER\n\nIT IS HEREBY ORDERED that the respondent file written pleadings within 45 days of the date of this order.`;
  expect(await answer(order)).toEqual(['deadline 2027-02-18 counted']);
});

test('a removal order that speaks of a timely appeal but shows no date is doubted', async () => {
  const order = `BOSTON IMMIGRATION COURT\n\nDate: 01/04/2027\n\nORDER OF THE IMMIGRATION JUDGE\n\nThe respondent is ordered removed to Peru. Without a timely appeal this order can be carried out.`;
  expect(await answer(order)).toEqual(['date-missing']);
});

test('the day on which papers were complete is no appointment', async () => {
  const letter = `National Visa Center\n\n04-Jan-2027 Case Number: ABC2026000001\n\nThe National Visa Center has received all fees, forms, and documents that are required prior to attending an interview, as of 03-Dec-2026.`;
  expect(await answer(letter)).toEqual([]);
});

test('a length of absence is no period to act in, though a comma is misread as a full stop', async () => {
  const denial = `U.S. Citizenship and Immigration Services\n\nNotice Date: 01/04/2027\n\nNOTICE OF DECISION\n\nAfter an absence of more than one year, you have not shown residence. Your application is denied. You may file an appeal with this office. within 30 days of the date of this decision.`;
  expect(await answer(denial)).toEqual(['deadline 2027-02-03 counted']);
});

test('the only date is doubted when it stands before the promise of a new one', async () => {
  const body = 'You asked about your hearing of June 1, 2027 at 1:00 PM. It will instead be held as follows.';
  expect(await answer(hearing(body))).toContain('date-missing');
});

test.each([
  ['is off calendar', []],
  ['is moot', ['hearing 2027-06-01', 'date-role-unknown']],
])('on an order that closes the case, a hearing that %s is never given as sure', async (words, expected) => {
  const order = `BOSTON IMMIGRATION COURT\n\nDate: 01/04/2027\n\nORDER OF THE IMMIGRATION JUDGE\n\nIt is ordered that the case be administratively closed. The hearing of June 1, 2027 ${words}.`;
  expect(await answer(order)).toEqual(expected);
});

describe('the set of pages', () => {
  const first = `${hearing('The date is on the next page.')}\n\nPage 1 of 2`;
  const second = 'Your hearing is on June 1, 2027 at 1:00 PM in the courtroom.\n\nPage 2 of 2';

  test('out of order is read in order', async () => {
    const facts = await read(second, first);
    expect([facts.kind, keyDates(facts), doubts(facts), facts.reordered]).toEqual([
      'court-hearing-master',
      [JUNE],
      [],
      true,
    ]);
  });

  test('with a page missing names that page', async () => {
    expect((await read(first)).doubts[0]).toEqual({ reason: 'page-missing', page: 2 });
  });

  test('from two letters says so', async () => {
    const letters = [
      hearing('Your hearing is on June 1, 2027 at 1:00 PM.'),
      request('You must respond by 03/01/2027.'),
    ];
    expect(doubts(await read(...letters))).toContain('several-letters');
  });

  test('of a form that only its own viewer can show is unreadable', async () => {
    const facts = await read(
      'Please wait...\n\nIf this message is not eventually replaced, your PDF viewer may not be able to display it.',
    );
    expect([facts.kind, doubts(facts)]).toEqual(['unreadable', ['pdf-form']]);
  });
});

test("a browser's print stamp is no hearing", async () => {
  expect(await answer(`1/5/27, 10:15 AM\n${hearing('Your hearing is on June 1, 2027 at 1:00 PM.')}`)).toEqual([JUNE]);
});

test('of two dates under misread labels, a period runs from the later', async () => {
  const letter = request(
    'You must respond within 30 days of this notice.',
    'Recdved Date     Notikee Date\n03/02/2026       01/04/2027',
  );
  expect(await answer(letter)).toEqual(['deadline 2027-02-03 counted']);
});

test("without the letter's own date, a day that has passed is doubted", async () => {
  expect(await answer(request('Your answer is due 12/01/2026.', ''))).toEqual([
    'deadline 2026-12-01',
    'date-role-unknown',
  ]);
});

describe('a stray space in a photo', () => {
  const ordered = (when) =>
    read(
      typedPage(
        `U.S. Immigration and Customs Enforcement\nCALL-IN LETTER\nDate: 01/04/2027\n\nYou must report on ${when} to this office.`,
        { source: 'image' },
      ),
    );

  test.each(['1 2/06/2027 at 9:00 AM', '1 5 March 2027 at 9:00 AM', '2027 March 1 5 at 9:00 AM'])(
    'does not make another day of %s',
    async (when) => {
      const facts = await ordered(when);
      expect([keyDates(facts), doubts(facts)]).toEqual([[], ['date-unreadable']]);
    },
  );

  test('does not make another time of day', async () => {
    expect(keyDates(await ordered('March 15, 2027 at 1 2:30 PM'))).not.toContain('appointment 2027-03-15 14:30');
  });

  test('is not shown inside the name of a month', async () => {
    expect((await ordered('Tues day, Jun e 01, 2027 at 8:30 AM')).dates.at(-1).printed).toBe('Tuesday, June 01, 2027');
  });

  test('is harmless in an ordinal', async () => {
    expect(keyDates(await ordered('the 1 2th day of January, 2027 at 8:30 AM'))).toEqual([
      'appointment 2027-01-12 08:30',
    ]);
  });
});

test('a decision with no date is doubted when glare or a finger cuts off its lines', async () => {
  const page = typedPage('U.S. Citizenship and Immigration Services\nNOTICE OF DENIAL\n\nYour application is denied.');
  const covered = [60, 80].map((y) => ({ x: 200, y, width: 0, height: 16 }));
  expect([doubts(await read(page)), doubts(await read({ ...page, covered }))]).toEqual([[], ['page-covered']]);
});

test('the only hearing on a notice is not shown as cancelled while the one that holds is missing', async () => {
  const facts = await read(
    'IMMIGRATION COURT\nNOTICE OF MASTER HEARING\n\nThe hearing previously set for March 8, 2027 at 9:00 AM has a new judge.',
  );
  expect([facts.dates.map(({ role }) => role), doubts(facts)]).toEqual([['unknown'], ['date-missing']]);
});
