import { minBy } from '../../../utils/lists';
import { REPLY_KINDS } from '../../../utils/questions';
import { kindOfTopic, type Topic } from '../topics';
import { EXAMPLES } from './examples';
import { EVERYDAY_ONLY, type Features, featuresOf } from './features';
import { trainModel } from './linear-model';
import { indexTopics } from './topic-search';

/** How much the nearest examples count in choosing the kind, beside the trained model. */
const NEIGHBOUR_WEIGHT = 0.5;
/** How much the concepts count in choosing the topic, beside the nearest examples. */
const CONCEPT_MODEL_WEIGHT = 1;
const STRANGENESS_WEIGHT = 1.5;

const best = (choices: { topic?: Topic; score: number }[]) => minBy(choices, ({ score }) => -score)?.topic;

/** With some 50 topics, learning every spelling for each would take too long. The search covers spelling. */
const conceptsOnly = ({ concepts }: Features): Features => ({ spelling: [], concepts });

function learn() {
  const examples = EXAMPLES.map(({ topic, question }) => ({ topic, features: featuresOf(question) }));
  return {
    scoreKinds: trainModel(examples.map(({ topic, features }) => ({ label: kindOfTopic(topic), features }))),
    scoreTopics: trainModel(
      examples.map(({ topic, features }) => ({ label: topic, features: conceptsOnly(features) })),
    ),
    searchTopics: indexTopics(examples),
    known: new Set(examples.flatMap(({ topic, features }) => (topic === 'offTopic' ? [] : features.spelling))),
  };
}

/** No examples can cover everything that is off topic. Its sign is words that no other topic uses. */
function strangeness({ spelling, concepts }: Features, known: Set<string>): number {
  if (!concepts.includes(EVERYDAY_ONLY)) return 0;
  return spelling.filter((feature) => !known.has(feature)).length / spelling.length;
}

let learnt: ReturnType<typeof learn> | undefined;

/** Learning takes a second or two. It happens once, here or at the first question. */
export const learnTopics = () => (learnt ??= learn());

/** First the kind of reply, since a wrong kind does the most harm; then the nearest topic of that kind. */
export function topicOf(question: string): Topic {
  const { scoreKinds, scoreTopics, searchTopics, known } = learnTopics();
  const features = featuresOf(question);
  if (!features.spelling.length) return 'offTopic';

  const kindScores = scoreKinds(features);
  const topicScores = scoreTopics(conceptsOnly(features));
  const topics = searchTopics(features).map(({ topic, share }) => ({
    topic,
    share,
    score: share + (topicScores[topic] ?? 0) * CONCEPT_MODEL_WEIGHT,
  }));
  const candidates = REPLY_KINDS.map((kind) => {
    const own = topics.filter(({ topic }) => kindOfTopic(topic) === kind);
    const share = own.reduce((sum, topic) => sum + topic.share, 0);
    const score = (kindScores[kind] ?? 0) + NEIGHBOUR_WEIGHT * share;
    if (kind !== 'not-in-notice') return { topic: best(own), score };
    return { topic: 'offTopic' as const, score: score + STRANGENESS_WEIGHT * strangeness(features, known) };
  });
  return best(candidates) ?? 'offTopic';
}
