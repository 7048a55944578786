import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useParams } from '../../hooks/useAppNavigation';
import { useChat } from '../../hooks/useChat';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useWords } from '../../hooks/useWords';
import { suggestedQuestions } from '../../utils/suggestedQuestions';
import { Exchange } from '../chat/Exchange';
import { LimitMessage } from '../chat/LimitMessage';
import { QuestionForm } from '../chat/QuestionForm';
import { Callout, Chip, Disclaimer, Row, Screen, Section } from '../ui';

const SUGGESTIONS_SHOWN = 4;

export function ChatScreen() {
  const { noticeId } = useParams<'Chat'>();
  const { chat } = useWords().words;
  const { exchanges, facts, limitReached, ask } = useChat(noticeId);
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();

  if (!facts) {
    return (
      <Screen title={chat.title}>
        <Callout message={chat.notReady} />
      </Screen>
    );
  }

  const suggestions = suggestedQuestions(facts)
    .map((key) => chat.suggestions[key])
    .filter((suggestion) => !exchanges.some(({ question }) => question.text === suggestion))
    .slice(0, SUGGESTIONS_SHOWN);
  // A reply is read from its start, so the newest question goes to the top of the screen, not the reply's end.
  const bringToTop = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated });

  return (
    <Screen
      title={chat.title}
      intro={chat.intro}
      scrollRef={scroller}
      footer={!limitReached && <QuestionForm onAsk={(question) => void ask(question)} />}
    >
      {exchanges.map((exchange, index) => (
        <View key={exchange.question.id} onLayout={(event) => index === exchanges.length - 1 && bringToTop(event)}>
          <Exchange {...exchange} />
        </View>
      ))}
      {limitReached && <LimitMessage />}
      {!limitReached && suggestions.length > 0 && (
        <Section title={chat.suggested}>
          <Row wrap>
            {suggestions.map((suggestion) => (
              <Chip key={suggestion} role="button" label={suggestion} onPress={() => void ask(suggestion)} />
            ))}
          </Row>
        </Section>
      )}
      <Disclaimer />
    </Screen>
  );
}
