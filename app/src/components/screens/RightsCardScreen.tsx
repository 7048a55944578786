import { CARD_FOR_OFFICER } from '@notice/core';
import { usePrintCard } from '../../hooks/usePrintCard';
import { useWords } from '../../hooks/useWords';
import { Points } from '../rights/Points';
import { SayInEnglish } from '../rights/SayInEnglish';
import { Button, Card, Disclaimer, Screen, Section, Text } from '../ui';

export function RightsCardScreen() {
  const { words, core, language } = useWords();
  const { card } = words.help;
  const print = usePrintCard();

  return (
    <Screen title={card.title} intro={card.intro}>
      <Section title={card.officer}>
        <Card>
          {CARD_FOR_OFFICER.map((sentence) => (
            <Text
              key={sentence}
              variant="heading"
              level={0}
              language="en"
              style={{ direction: 'ltr', textAlign: 'left' }}
            >
              {sentence}
            </Text>
          ))}
          <SayInEnglish sentences={CARD_FOR_OFFICER} />
        </Card>
      </Section>
      {language !== 'en' && (
        <Section title={card.meaning}>
          <Points points={core.rights.card.officer} />
        </Section>
      )}
      <Section title={card.holder}>
        <Card>
          <Points points={core.rights.card.holder} />
        </Card>
      </Section>
      <Button icon="print" label={card.print} onPress={print} />
      <Text color="muted">{card.free}</Text>
      <Disclaimer />
    </Screen>
  );
}
