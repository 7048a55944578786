import fc from 'fast-check';
import { calendarFile } from '../../src/utils/calendarFile';
import { standingDates } from '../../src/utils/noticeDates';
import { fireTimes } from '../../src/utils/reminders';
import { findReplacements } from '../../src/utils/replacements';
import { readPin, readReceiptNumber } from '../../src/utils/typedNumbers';
import { dated, hearing } from '../support/letters';

describe('typed numbers', () => {
  test.each([
    'abc1234567890',
    'abc 123-456-7890',
    ' ABC–123–456–7890\n',
    '\u200fabc١٢٣٤٥٦٧٨٩٠',
    'ａｂｃ１２３４５６７８９０',
  ])('%j is ABC1234567890', (typed) => expect(readReceiptNumber(typed)).toBe('ABC1234567890'));
  test.each(['', 'AB12', 'ABC123456789', 'ABC12345678901', 'A123456789', 'I0E1234567890'])('%j is refused', (typed) =>
    expect(readReceiptNumber(typed)).toBeUndefined(),
  );
  test('a PIN is the same on every keypad', () => {
    expect(['0123', '٠١٢٣', '०१२३', '123', 'abcd'].map(readPin)).toEqual([
      '0123',
      '0123',
      '0123',
      undefined,
      undefined,
    ]);
  });
});

describe('the last reminder', () => {
  const at = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute);
  const times = (time, since) => fireTimes({ date: '2027-03-02', time }, [7, 1], since.getTime());

  test('leaves time to reach an early hearing', () => expect(times('08:30', at(1, 14))).toEqual([at(2, 6, 30)]));
  test('comes soon when the day has begun', () => expect(times('13:00', at(2, 10))).toEqual([at(2, 10, 2)]));
  test('does not come after the hour', () => expect(times('13:00', at(2, 14))).toEqual([]));
});

describe('a calendar file', () => {
  const file = (date, title = 'Important date') =>
    calendarFile({ uid: 'u', date, title, leadDays: [1], now: new Date(0) });

  test('has the time as printed, and an alarm at 09:00 the day before', () => {
    expect(file({ date: '2027-03-14', time: '13:30' })).toMatch(/DTSTART:20270314T133000\r\n.*TRIGGER:-PT1710M/s);
    expect(file({ date: '2027-12-31' })).toMatch(/DATE:20271231\r\nDTEND;VALUE=DATE:20280101\r\n.*TRIGGER:-PT900M/s);
  });

  test('keeps any title as text, in lines of at most 75 bytes', () => {
    const piece = fc.oneof(
      fc.constantFrom('\n', ';', ',', '\\', '\nEND:VEVENT'),
      fc.string({ unit: 'grapheme', maxLength: 30 }),
    );
    const property = fc.property(fc.array(piece), (pieces) => {
      const text = file({ date: '2027-03-14' }, pieces.join(''));
      expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
      const summary = text
        .replaceAll('\r\n ', '')
        .split('\r\n')
        .find((line) => line.startsWith('SUMMARY:'));
      expect(summary.slice(8).replace(/\\(.)/g, (_, escaped) => (escaped === 'n' ? '\n' : escaped))).toBe(
        pieces.join(''),
      );
    });
    fc.assert(property, { seed: 5 });
  });
});

describe('a letter that may replace a date', () => {
  const notice = (id, facts, more = {}) => ({ id, facts, createdAt: id, retiredDateIds: [], keptDates: [], ...more });
  const asked = (...notices) =>
    findReplacements(notices.flatMap(standingDates), notices).map(({ date, newDate }) => [date.date, newDate?.date]);
  const june = notice(1, hearing('2027-06-01'));
  const visit = (date, more) => hearing(date, { dates: [dated('appointment', date)], sender: 'benefits', ...more });

  test('moves it', () => expect(asked(june, notice(2, hearing('2027-08-01')))).toEqual([['2027-06-01', '2027-08-01']]));

  test('cancels it, by its date or by its kind', () => {
    for (const more of [{ dates: [dated('cancelled', '2027-06-01')] }, { dates: [], kind: 'court-hearing-cancelled' }])
      expect(asked(june, notice(2, hearing('', more)))).toEqual([['2027-06-01', undefined]]);
  });

  test('is the later by its own date, whichever was scanned first', () => {
    const letter = (id, sent, day) =>
      notice(id, hearing(day, { dates: [dated('notice', sent), dated('hearing', day)] }));
    expect(asked(letter(1, '2027-02-01', '2027-05-01'), letter(2, '2027-01-01', '2027-06-01'))).toEqual([
      ['2027-06-01', '2027-05-01'],
    ]);
  });

  test.each([
    ['the same letter twice', june, notice(2, hearing('2027-06-01'))],
    ["a relative's letter", june, notice(2, hearing('2027-08-01', { aNumbers: ['000999888'] }))],
    ['a likely scam', june, notice(2, hearing('2027-08-01', { kind: 'suspected-scam' }))],
    ['the sample', june, notice(2, hearing('2027-08-01'), { sample: true })],
    ['another date called off', june, notice(2, hearing('', { dates: [dated('cancelled', '2027-04-01')] }))],
    [
      "another agency's appointment",
      notice(1, visit('2027-06-01')),
      notice(2, visit('2027-08-01', { sender: 'enforcement' })),
    ],
    [
      'another application',
      notice(1, visit('2027-06-01', { receiptNumbers: ['ABC0000000001'] })),
      notice(2, visit('2027-08-01', { receiptNumbers: ['ABC0000000002'] })),
    ],
    [
      'an answered question',
      { ...june, keptDates: [{ dateId: 'hearing', despiteNoticeId: 2 }] },
      notice(2, hearing('2027-08-01')),
    ],
  ])('is not %s', (_, older, newer) => expect(asked(older, newer)).toEqual([]));
});
