import { fill } from '@notice/core';
import { ActivityIndicator } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCheckout } from '../../hooks/useCheckout';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { Button, Callout, Stack, Text } from '../ui';

export function Checkout() {
  const { account: words, common } = useWords().words;
  const { plus } = words;
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { account, needsSignIn } = useAccount();
  const { offers, reload, busy, failure, purchase, restore } = useCheckout();

  if (offers === 'loading') return <ActivityIndicator aria-hidden color={colors.action} />;
  if (offers === 'failed') {
    return (
      <Callout tone="error" message={common.offline}>
        <Button compact variant="secondary" label={common.tryAgain} onPress={reload} />
      </Callout>
    );
  }
  if (!offers.length) return <Callout message={plus.unavailable} />;
  if (!account || needsSignIn) {
    return (
      <Stack>
        <Text>{plus.needAccount}</Text>
        <Button label={words.signIn} onPress={() => navigation.navigate('SignIn')} />
      </Stack>
    );
  }

  const isTest = offers.every((offer) => !offer.price);
  return (
    <Stack>
      {failure && <Callout tone="error" message={plus[failure]} />}
      {offers.map(({ id, period, price }) => (
        <Button
          key={id}
          label={price ? fill(period === 'year' ? plus.yearly : plus.monthly, { price }) : plus.test}
          busy={busy}
          onPress={() => purchase(id)}
        />
      ))}
      <Text variant="small" color="muted" center>
        {isTest ? plus.testNote : plus.renews}
      </Text>
      <Button variant="quiet" label={plus.restore} disabled={busy} onPress={restore} />
    </Stack>
  );
}
