import { beforeAll, describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../src';
import { learnTopics, topicOf } from '../../src/services/chat/match';
import { EXAMPLES } from '../../src/services/chat/match/examples';
import { kindOfTopic } from '../../src/services/chat/topics';
import { removeSecrets } from '../../src/services/secrets';
import questions from './questions.json';

beforeAll(learnTopics, 60_000);

describe('questions that are not among the examples', () => {
  const missesIn = (language) =>
    Object.entries(questions[language]).flatMap(([kind, asked]) =>
      asked.filter((question) => kindOfTopic(topicOf(question)) !== kind),
    );
  const countIn = (language) => Object.values(questions[language]).flat().length;

  test.each(LANGUAGES)('at least 80 in 100 get the right kind of reply in %s', (language) => {
    expect(missesIn(language).length / countIn(language), missesIn(language).join('\n')).toBeLessThanOrEqual(0.2);
  });

  test('at least 95 in 100 do across all languages', () => {
    const total = LANGUAGES.reduce((sum, language) => sum + countIn(language), 0);
    expect(LANGUAGES.flatMap(missesIn).length / total).toBeLessThanOrEqual(0.05);
  });
});

test.each([
  ['wen is my haering', 'when'],
  ['khi nao toi phai ra toa', 'when'],
  ['What happens to me if I do not go to court?', 'miss'],
  ['How likely is it that they approve me?', 'predict'],
  ['How long until they approve my asylum?', 'waiting'],
  ['???', 'offTopic'],
])('%s is about %s', (question, topic) => {
  expect(topicOf(question)).toBe(topic);
});

test('no example question is mistaken for a secret', () => {
  expect(EXAMPLES.filter(({ question }) => removeSecrets(question).found)).toEqual([]);
});
