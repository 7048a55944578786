import { afterEach, describe, expect, test, vi } from 'vitest';
import words from '../../locales/en';
import { bareFacts, DOUBT_REASONS, formatDay, formatTime, KIND_IDS, withAddedDate, withKind } from '../../src';
import { dated, explain, letter, quote, spotAt } from './letters';

const { notes, passed } = words.explanation;

describe('dates in words', () => {
  afterEach(() => vi.unstubAllEnvs());

  test.each(['America/Los_Angeles', 'Pacific/Pago_Pago', 'UTC', 'Asia/Kabul', 'Pacific/Kiritimati'])(
    'a day is the same day in %s, across the clock change too',
    (zone) => {
      vi.stubEnv('TZ', zone);
      expect(['2027-03-04', '2027-03-14', '2027-12-31', '2028-02-29'].map((day) => formatDay(day, words))).toEqual([
        'Thursday, March 4, 2027',
        'Sunday, March 14, 2027',
        'Friday, December 31, 2027',
        'Tuesday, February 29, 2028',
      ]);
      const hearing = letter('court-hearing-master', { dates: [dated('hearing', '2027-03-14')] });
      expect(explain(hearing, '2027-03-14').keyDates[0].passed).toBeUndefined();
      expect(explain(hearing, '2027-03-15').keyDates[0].passed.label).toBe('Date passed');
    },
  );

  test.each([
    ['00:05', '12:05 AM'],
    ['08:30', '8:30 AM'],
    ['12:00', '12:00 PM'],
    ['13:00', '1:00 PM'],
  ])('%s is shown as %s', (time, shown) => expect(formatTime(time)).toBe(shown));
});

describe('key dates', () => {
  test('a hearing is shown in words, as printed and with its crop', () => {
    const spot = spotAt(40);
    const date = dated('hearing', '2027-06-01', { time: '13:00', zone: 'ET', printed: '06/01/2027', spot });
    expect(explain(letter('court-hearing-master', { dates: [date] })).keyDates).toMatchObject([
      {
        kind: 'hearing',
        dateInWords: 'Tuesday, June 1, 2027',
        timeInWords: '1:00 PM ET',
        originalText: '06/01/2027',
        computed: false,
        crop: spot.crop,
      },
    ]);
  });

  test('the next date to act on leads, a passed one stays, an end date is last and history is left out', () => {
    const dates = [
      dated('expiry', '2027-03-02'),
      dated('deadline', '2027-02-01'),
      dated('hearing', '2027-06-01'),
      dated('deadline', '2027-05-01'),
      ...['notice', 'history', 'cancelled', 'unknown', 'valid-from'].map((role) => dated(role, '2027-04-01')),
    ];
    expect(explain(letter('court-filing-deadline', { dates })).keyDates.map(({ kind, date }) => [kind, date])).toEqual([
      ['deadline', '2027-05-01'],
      ['hearing', '2027-06-01'],
      ['deadline', '2027-02-01'],
      ['other', '2027-03-02'],
    ]);
  });

  test('a missed hearing says what to do now', () => {
    const [hearing] = explain(letter('notice-to-appear', { dates: [dated('hearing', '2027-02-01')] })).keyDates;
    expect(hearing.passed.advice).toBe(passed.hearing);
  });

  test('a calculated date shows its sum, and only may have passed', () => {
    const sum = { amount: 30, unit: 'days', from: '2027-01-04', ifMailed: { amount: 33, date: '2027-02-06' } };
    const [deadline] = explain(letter('uscis-denial', { dates: [dated('deadline', '2027-02-03', { sum })] })).keyDates;
    expect(deadline).toMatchObject({ computed: true, passed: { label: 'This date may have passed' } });
    expect(deadline.notes).toEqual([
      expect.stringMatching(/January 4, 2027.*30/),
      expect.stringMatching(/33.*February 6, 2027/),
    ]);
  });

  test('with no date to act on, the note says why', () => {
    expect(explain(letter('uscis-receipt')).dateNote).toBe(notes.notFound);
    expect(explain(letter('notice-to-appear', { dateToBeSet: true })).dateNote).toBe(notes.toBeSet);
    expect(explain(bareFacts('uscis-rfe')).dateNote).toBe(notes.noPhoto);
    expect(explain(letter('uscis-rfe', { dates: [dated('deadline', '2027-05-01')] })).dateNote).toBeUndefined();
  });
});

describe('the warning', () => {
  test('shows under 0.6, in the specified words', () => {
    expect(explain(letter('uscis-receipt', { confidence: 0.6 }))).toMatchObject({ uncertain: false });
    expect(explain(letter('uscis-receipt', { confidence: 0.59 }))).toMatchObject({
      uncertain: true,
      warning: { text: 'This may not be accurate — check your original notice.' },
    });
  });

  test.each(DOUBT_REASONS)('shows for %s however high the confidence', (reason) => {
    const { uncertain, warning } = explain(letter('uscis-rfe', { doubts: [{ reason, page: 2 }] }));
    expect(uncertain).toBe(true);
    expect(warning.reasons).toEqual([{ reason, page: 2, text: expect.stringMatching(/^[^{}]+$/) }]);
  });
});

describe('a scam that borrows a real title', () => {
  const scam = letter('suspected-scam', { scamSigns: ['secrecy'], doubts: [{ reason: 'kind-unsure' }] });

  test('is uncertain, with no advice to go by its title', () => {
    expect(explain(scam)).toMatchObject({ uncertain: true, warning: { reasons: [] } });
  });

  test('keeps its warning and signs, and names no sender, once the user has picked that title and a date', () => {
    const renamed = withAddedDate(withKind(scam, 'civil-fine'), 'own', { role: 'deadline', date: '2027-03-09' });
    const { warning, details, sender } = explain(renamed);
    expect(warning.reasons[0].text).toBe(words.kinds['suspected-scam'].summary);
    expect(details.map(({ id }) => id)).toEqual(['scamSigns']);
    expect(sender).toBeUndefined();
  });
});

describe('the attorney flag', () => {
  const GRAVE = /^(court|bia|ice|fear)-|removal|denial|refusal|rfe|intent|revocation|referral|appeal|to-appear/;
  const ROUTINE = /^uscis-(receipt|biometrics|approval|oath|transfer)|asylum-approval|i94|visa-interview|not-a-notice/;

  test.each(KIND_IDS.filter((kind) => GRAVE.test(kind)))('is set, with its reason, for %s', (kind) => {
    expect(explain(letter(kind))).toMatchObject({ attorneyFlag: true, attorneyReason: expect.any(String) });
  });

  test.each(KIND_IDS.filter((kind) => ROUTINE.test(kind)))('is not set for %s', (kind) => {
    expect(explain(letter(kind)).attorneyFlag).toBe(false);
  });

  test('is set for a fee that a court orders, and for interview results that set a deadline', () => {
    expect(explain(letter('asylum-annual-fee', { sender: 'court' })).attorneyFlag).toBe(true);
    const dates = [dated('deadline', '2027-05-01')];
    expect(explain(letter('uscis-naturalization-results', { dates })).attorneyFlag).toBe(true);
  });

  test.each([
    [{ sender: 'benefits' }, false],
    [{ sender: 'enforcement' }, true],
    [{ sender: 'court' }, true],
    [{ sender: 'benefits', mentionsRemoval: true }, true],
    [{ sender: 'benefits', dates: [dated('deadline', '2027-05-01')] }, true],
  ])('for an unknown letter with %j is %s', (facts, attorneyFlag) => {
    expect(explain(letter('unknown-notice', facts))).toMatchObject({ attorneyFlag, agency: facts.sender });
  });
});

describe('details', () => {
  const valuesOf = (facts, id) => explain(facts).details.find((detail) => detail.id === id)?.values;

  test('the application is named in plain words', () => {
    expect(valuesOf(letter('uscis-receipt', { application: 'I-765' }), 'application')).toEqual([
      { text: 'Work permit (Form I-765)', quoted: false },
    ]);
  });

  test('known evidence is named, and the letter’s own words are marked as quoted', () => {
    const evidence = [{ ...quote('A copy of your passport and visa'), ids: ['passport'] }];
    expect(valuesOf(letter('uscis-rfe', { evidence }), 'evidence')).toEqual([
      { text: words.items.passport, quoted: false },
      { text: 'A copy of your passport and visa', quoted: true },
    ]);
  });

  test('the A-number is explained, once, where a step asks for it', () => {
    const termsOf = (kind, terms) =>
      explain(letter(kind, { aNumbers: ['000111222'], terms })).terms.map(({ term }) => term);
    expect(termsOf('court-hearing-master', [])).toEqual(['A-number']);
    expect(termsOf('court-hearing-master', ['a-number'])).toEqual(['A-number']);
    expect(termsOf('uscis-rfe', [])).toEqual([]);
  });

  test('ids that the catalogue does not know are passed over', () => {
    const { terms, details } = explain(letter('uscis-rfe', { application: 'constructor', terms: ['gone', 'alien'] }));
    expect(terms).toEqual([{ term: 'alien', meaning: words.glossary.alien }]);
    expect(details).toEqual([]);
  });

  test('a suspected scam shows its signs and repeats none of its demands', () => {
    const explanation = explain(
      letter('suspected-scam', {
        scamSigns: ['untraceable-payment'],
        dates: [dated('deadline', '2027-03-09')],
        fee: { amount: '$850', status: 'due' },
        place: quote('pay.example.com'),
        receiptNumbers: ['IOE0912345678'],
      }),
    );
    expect(explanation.details.map(({ id }) => id)).toEqual(['scamSigns']);
    expect(JSON.stringify(explanation)).not.toMatch(/2027-03-09|850|example\.com|IOE09/);
  });
});
