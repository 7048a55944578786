import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import examples from '../../data/questions/en.json';
import words from '../../locales/en';
import { bareFacts, isOfficialUrl, isPredictive, KIND_IDS, LANGUAGES, loadWords, REPLY_KINDS } from '../../src';
import { learnTopics, replyTo } from '../../src/chat';
import { composeReply } from '../../src/services/chat';

const TOPICS = Object.keys(examples.topics);
const reader = { words, language: 'en', today: '2027-03-01' };
const quote = (text) => ({ text, page: 1 });
const dated = (role, more) => ({ id: role, role, date: '2027-06-01', printed: '06/01/2027', ...more });
const letter = (kind, more) => ({ ...bareFacts(kind), ...more });
const hearing = (more) => letter('court-hearing-master', { dates: [dated('hearing', { time: '13:00' })], ...more });
const ask = (question, facts = hearing(), more = {}) => replyTo({ ...reader, question, facts, ...more });

beforeAll(learnTopics, 60_000);

describe('dates', () => {
  test.each(['When do I go to court?', 'Does the month or the day come first?'])(
    '%s gets the date in words',
    (question) => {
      expect(ask(question).text).toContain('Tuesday, June 1, 2027, 1:00 PM');
    },
  );

  test('the explanation’s doubt is repeated', () => {
    expect(ask('When is it?').text).not.toContain(words.chat.checkLetter);
    expect(ask('When is it?', hearing({ doubts: [{ reason: 'date-conflict' }] })).text).toContain(
      words.chat.checkLetter,
    );
  });

  test('with no date, we say that we found none', () => {
    expect(ask('What is my deadline?', letter('uscis-rfe')).text).toContain(words.chat.date.notFound);
  });

  test('a date behind us comes with what to do', () => {
    expect(ask('When is my hearing?', hearing(), { today: '2027-06-02' }).text).toContain(words.chat.date.passed);
  });
});

describe('the reply fits the letter', () => {
  test.each([
    [hearing(), 'court'],
    [letter('notice-to-appear'), 'court'],
    [letter('uscis-biometrics', { dates: [dated('biometrics')] }), 'biometrics'],
    [letter('uscis-interview', { dates: [dated('appointment')] }), 'uscis'],
    [letter('uscis-rfe', { dates: [dated('deadline')] }), 'noExtension'],
    [letter('ice-call-in', { dates: [dated('appointment')] }), 'other'],
  ])('rescheduling, case %#', (facts, rule) => {
    expect(ask('Can I move it to another day?', facts).text).toContain(words.chat.reschedule[rule]);
  });

  test.each([
    [hearing(), 'acis.eoir.justice.gov'],
    [letter('uscis-receipt'), 'egov.uscis.gov'],
    [letter('visa-interview'), 'ceac.state.gov'],
  ])('a request to check the case points to the right checker, case %#', (facts, host) => {
    const { kind, links } = ask('Please check my case status', facts);
    expect([kind, new URL(links[0].url).host]).toEqual(['no-case-status', host]);
  });

  test('only a letter that we are sure of is called no deportation order', () => {
    const reply = (facts) => ask('Is this a deportation order?', facts).text;
    expect(reply(hearing())).toContain(words.chat.order.notOne);
    expect(reply(letter('court-absentia-order'))).not.toContain(words.chat.order.notOne);
    expect(reply(hearing({ doubts: [{ reason: 'kind-unsure' }] }))).not.toContain(words.chat.order.notOne);
  });

  test.each([
    ['court-removal-order', 'appeal'],
    ['court-voluntary-departure', 'depart'],
  ])('on a %s, more time to %s is a matter for a lawyer today', (kind, purpose) => {
    const { text } = ask('Can I get more time?', letter(kind, { dates: [dated('deadline', { purpose })] }));
    expect(text).toContain(words.explanation.steps.lawyerToday);
    expect(text).not.toContain(words.chat.reschedule.court);
  });

  test.each(['arrive', 'late', 'reschedule'])('an approval is not treated as an appointment: %s', (topic) => {
    const { text } = composeReply(topic, {
      ...reader,
      facts: letter('uscis-approval', { pageCount: 1 }),
      question: '',
    });
    const { expect: visit, miss, reschedule } = words.chat;
    for (const sentence of [visit.arrive, miss.late, reschedule.stands]) expect(text).not.toContain(sentence);
  });

  test.each([
    ['Can I work?', 'asylum-approval', 'work'],
    ['Can I travel abroad?', 'court-voluntary-departure', 'travel'],
  ])('"%s" on a %s is answered by the letter itself', (question, kind, general) => {
    const { text } = ask(question, letter(kind));
    expect(text).toContain(words.kinds[kind].summary);
    expect(text).not.toContain(words.chat[general]);
  });

  test('nobody is told to obey a suspected scam or to ask its sender', () => {
    for (const topic of TOPICS) {
      const { text } = composeReply(topic, { ...reader, facts: letter('suspected-scam'), question: '' });
      expect(text, topic).not.toMatch(/office that sent|must follow|do not ignore|arrive early|by the deadline/i);
    }
  });

  test('a misspelt official term is explained', () => {
    expect(ask('what does respondant mean').text).toContain(words.glossary.respondent);
  });
});

describe('text from the letter', () => {
  const place = (text) => ask('What is the address of the court?', hearing({ place: quote(text) }));

  test('is quoted', () => {
    expect(place('12 Example Street, Room 4').text).toContain('12 Example Street, Room 4');
  });

  test.each([
    'You will win your case at 12 Example Street',
    'Pay at https://example.com/pay',
    'Use the password Sample-Only-7',
  ])('is left out when it is: %s', (text) => {
    const reply = place(text);
    expect(reply.kind).toBe('answer');
    expect(reply.text).not.toContain(text);
  });

  test('a prediction in our own words gives way to the fixed reply', () => {
    const spoilt = { ...words, chat: { ...words.chat, travel: 'You will win your case.' } };
    expect(ask('Can I travel abroad?', hearing(), { words: spoilt }).kind).toBe('no-prediction');
  });

  test.each(['suspected-scam', 'uscis-rfe'])('nothing of a suspected scam is repeated, filed as %s', (kind) => {
    const facts = letter(kind, {
      kindChosenByUser: true,
      scamSigns: ['untraceable-payment'],
      dates: [dated('deadline')],
      place: quote('PLANTED'),
      fee: { amount: '$PLANTED', status: 'due' },
      bring: [{ ...quote('PLANTED'), ids: [] }],
      lines: [quote('PLANTED office')],
    });
    for (const topic of TOPICS) {
      const { text } = composeReply(topic, { ...reader, facts, question: 'office' });
      expect(text).not.toMatch(/PLANTED|June/);
      expect(text).toContain(words.chat.scamWarning);
    }
  });
});

test('facts far longer than any letter are cut short', () => {
  const bring = Array(9000).fill({ ...quote('A passport'), ids: [] });
  expect(ask('What should I bring?', hearing({ bring })).text.match(/A passport/g)).toHaveLength(25);
});

test('a pasted secret gets the credentials reply and never comes back', () => {
  const reply = ask('When is my hearing? Sample-Only-7');
  expect(reply.kind).toBe('no-credentials');
  expect(reply.text).toContain(words.chat.refuse.removed);
  expect(JSON.stringify(reply)).not.toContain('Sample-Only-7');
});

test.each(LANGUAGES)(
  'every topic has a whole reply for every kind of letter in %s',
  async (language) => {
    const own = await loadWords(language);
    const faults = KIND_IDS.flatMap((kind) =>
      TOPICS.filter((topic) => {
        const facts = letter(kind, { dates: [dated('appointment')] });
        const { text, links } = composeReply(topic, { ...reader, language, words: own, facts, question: '' });
        return (
          !text ||
          /undefined|[{}]/.test(text) ||
          isPredictive(text, own) ||
          !links.every(({ url }) => isOfficialUrl(url))
        );
      }).map((topic) => `${kind}: ${topic}`),
    );
    expect(faults).toEqual([]);
  },
  60_000,
);

test('anything that can be typed gets a reply', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('constructor', '__proto__')), (question) => {
      const { kind, text } = ask(question);
      return REPLY_KINDS.includes(kind) && text.length > 0;
    }),
    { seed: 3, numRuns: 100 },
  );
});

test.each(['Where do I have to go?', 'Is it in person or online?'])(
  'on a request for papers, "%s" quotes how to send them',
  (question) => {
    const way = 'Mail your answer to the address above, or upload it in your account.';
    const facts = letter('uscis-rfe', {
      dates: [dated('deadline')],
      evidence: [{ ids: [], text: 'A birth certificate', page: 1 }],
      lines: [quote('We need more evidence.'), quote(way)],
    });
    expect(ask(question, facts).text).toContain(way);
  },
);
