import { minBy } from '../../../utils/lists';
import { REPLY_KINDS } from '../../../utils/questions';
import { kindOfTopic, type Topic } from '../topics';
import { EXAMPLES } from './examples';
import { featuresOf } from './features';
import { trainKindModel } from './kind-model';
import { indexTopics } from './topic-search';

/** How much the nearest examples count in choosing the kind, beside the trained model. */
const NEIGHBOUR_WEIGHT = 0.5;

function learn() {
  const examples = EXAMPLES.map(({ topic, question }) => ({
    topic,
    kind: kindOfTopic(topic),
    features: featuresOf(question),
  }));
  return { scoreKinds: trainKindModel(examples), searchTopics: indexTopics(examples) };
}

let learnt: ReturnType<typeof learn> | undefined;

/** Learning takes a second or two. It happens once, here or at the first question. */
export const learnTopics = () => (learnt ??= learn());

/** First the kind of reply, since a wrong kind does the most harm; then the nearest topic of that kind. */
export function topicOf(question: string): Topic {
  const { scoreKinds, searchTopics } = learnTopics();
  const features = featuresOf(question);
  if (!features.spelling.length) return 'offTopic';

  const scores = scoreKinds(features);
  const topics = searchTopics(features);
  const candidates = REPLY_KINDS.map((kind) => {
    const own = topics.filter(({ topic }) => kindOfTopic(topic) === kind);
    const share = own.reduce((sum, topic) => sum + topic.share, 0);
    return { topic: minBy(own, (topic) => -topic.share)?.topic, score: (scores[kind] ?? 0) + NEIGHBOUR_WEIGHT * share };
  });
  return minBy(candidates, ({ score }) => -score)?.topic ?? 'offTopic';
}
