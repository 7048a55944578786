import { useAccount } from '../../hooks/useAccount';
import { usePlanSentence } from '../../hooks/usePlanSentence';
import { useWords } from '../../hooks/useWords';
import { Checkout } from '../account/Checkout';
import { Callout, List, ListRow, Screen, Stack, Text } from '../ui';

export function PaywallScreen() {
  const { plus } = useWords().words.account;
  const { isPlus } = useAccount();
  const plan = usePlanSentence();
  return (
    <Screen title={plus.title} intro={plus.intro}>
      {isPlus && <Callout icon="done" title={plan} testID="has-plus" />}
      <List>
        <ListRow icon="cloud" title={plus.devices} />
        <ListRow icon="letters" title={plus.copy} />
        <ListRow icon="chat" title={plus.questions} />
      </List>
      <Stack gap="sm">
        <Text bold>{plus.noEffect}</Text>
        <Text variant="small" color="muted">
          {plus.privacy}
        </Text>
      </Stack>
      {!isPlus && <Checkout />}
    </Screen>
  );
}
