import { fill, FREE_QUESTIONS_A_DAY } from '@notice/core';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import { Button, Callout } from '../ui';

/** Free help comes before the offer. */
export function LimitMessage() {
  const navigation = useAppNavigation();
  const { chat, common } = useWords().words;
  return (
    <Callout title={chat.limit.title} message={fill(chat.limit.message, { count: FREE_QUESTIONS_A_DAY })}>
      <Button
        variant="secondary"
        icon="attorney"
        label={common.findHelp}
        onPress={() => navigation.navigate('Attorneys')}
      />
      <Button variant="secondary" icon="rights" label={common.rights} onPress={() => navigation.navigate('Rights')} />
      <Button variant="quiet" icon="star" label={chat.limit.plus} onPress={() => navigation.navigate('Paywall')} />
    </Callout>
  );
}
