import { NeuralNetwork } from '@nlpjs/neural';
import type { Features } from './features';

const CONCEPT_WEIGHT = 0.4;
const PAIR_WEIGHT = 0.2;
const GOLDEN_RATIO = 0.618034;

/** Learns which features tell the labels apart. Returns a function that scores each label for a question. */
export function trainModel<Label extends string>(examples: { features: Features; label: Label }[]) {
  const counts = new Map<string, number>();
  for (const { features } of examples) {
    for (const feature of features.spelling) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }

  /** Rare spellings weigh most. Unknown ones still add to the length, so a mostly unknown question scores weakly. */
  function vectorOf({ spelling, concepts }: Features) {
    const rarity = (feature: string) => Math.log(examples.length / (counts.get(feature) ?? 1));
    const length = Math.hypot(...spelling.map(rarity));
    return Object.fromEntries([
      ...spelling.map((feature) => [feature, rarity(feature) / length] as const),
      ...concepts.map((concept) => [concept, concept.lastIndexOf('#') ? PAIR_WEIGHT : CONCEPT_WEIGHT] as const),
    ]);
  }

  // The files list examples topic by topic. Learning needs them mixed, and in the same order at every start.
  const mixed = examples
    .map(({ features, label }, index) => ({
      input: vectorOf(features),
      output: { [label]: 1 },
      place: (index * GOLDEN_RATIO) % 1,
    }))
    .sort((a, b) => a.place - b.place);
  const network = new NeuralNetwork({ iterations: 6, learningRate: 0.07, momentum: 0, alpha: 1 });
  network.train(mixed);

  return (features: Features) => network.run(vectorOf(features)) as Partial<Record<Label, number>>;
}
