import MiniSearch from 'minisearch';
import type { Topic } from '../topics';
import type { Features } from './features';

const CONCEPT_BOOST = 6;
const NEIGHBOURS = 25;

/** Indexes the examples. Returns a function that gives each topic its share of the examples most like a question. */
export function indexTopics(examples: { features: Features; topic: Topic }[]) {
  const index = new MiniSearch({
    fields: ['spelling', 'concepts'],
    storeFields: ['topic'],
    stringifyField: (features: string[]) => features.join('\n'),
    tokenize: (text) => text.split('\n'),
    processTerm: (term) => term,
  });
  index.addAll(examples.map(({ features, topic }, id) => ({ id, topic, ...features })));

  return ({ spelling, concepts }: Features) => {
    const ranked = index
      .search([...spelling, ...concepts].join('\n'), { boost: { concepts: CONCEPT_BOOST } })
      // The library multiplies by the number of terms matched, which would favour long, common words.
      .map(({ topic, score, queryTerms }) => ({ topic: topic as Topic, weight: (score / queryTerms.length) ** 3 }))
      .sort((a, b) => b.weight - a.weight);
    const nearest = ranked.slice(0, NEIGHBOURS);
    const total = nearest.reduce((sum, { weight }) => sum + weight, 0);
    const shares = new Map<Topic, number>(ranked.map(({ topic }) => [topic, 0]));
    for (const { topic, weight } of nearest) shares.set(topic, (shares.get(topic) ?? 0) + weight / total);
    return [...shares].map(([topic, share]) => ({ topic, share }));
  };
}
