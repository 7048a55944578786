import ar from '../../../../data/questions/ar.json';
import bn from '../../../../data/questions/bn.json';
import en from '../../../../data/questions/en.json';
import es from '../../../../data/questions/es.json';
import fa from '../../../../data/questions/fa.json';
import fr from '../../../../data/questions/fr.json';
import hi from '../../../../data/questions/hi.json';
import ht from '../../../../data/questions/ht.json';
import pa from '../../../../data/questions/pa.json';
import pt from '../../../../data/questions/pt.json';
import ru from '../../../../data/questions/ru.json';
import uk from '../../../../data/questions/uk.json';
import vi from '../../../../data/questions/vi.json';
import zh from '../../../../data/questions/zh.json';
import type { Language } from '../../../utils/languages';
import type { Topic } from '../topics';

const FILES: Record<Language, typeof en> = { en, es, ht, ar, zh, pt, fr, ru, uk, vi, hi, pa, bn, fa };

export interface Example {
  topic: Topic;
  question: string;
}

// People type in any language, whatever their setting, so all 14 files are used together.

export const EXAMPLES: Example[] = Object.values(FILES).flatMap(({ topics }) =>
  Object.entries(topics).flatMap(([topic, questions]) =>
    questions.map((question) => ({ topic: topic as Topic, question })),
  ),
);

/** Each concept's words in every language. A final `*` stands for any ending. */
export const CONCEPTS = (Object.keys(en.concepts) as (keyof typeof en.concepts)[]).map((name) => ({
  name,
  words: Object.values(FILES).flatMap(({ concepts }) => concepts[name].split(', ')),
}));
