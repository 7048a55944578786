import { LANGUAGE_NAMES, LANGUAGES } from '@notice/core';
import { useLanguageChoice } from '../../hooks/useLanguageChoice';
import { useWords } from '../../hooks/useWords';
import { Chip, Row } from '../ui';

export function LanguageGrid({ onChosen }: { onChosen?(): void }) {
  const { language: chosen, words } = useWords();
  const choose = useLanguageChoice();
  return (
    <Row wrap role="radiogroup" aria-label={words.common.language} style={{ alignItems: 'stretch' }}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={LANGUAGE_NAMES[language]}
          language={language}
          selected={language === chosen}
          onPress={() => void choose(language).then((changed) => changed && onChosen?.())}
          grid
        />
      ))}
    </Row>
  );
}
