import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import { Button, Callout } from '../ui';

/** Shows nothing unless someone is signed in and the server did not confirm their session. */
export function SignInAgainBanner() {
  const { account: words } = useWords().words;
  const navigation = useAppNavigation();
  if (!useAccount().needsSignIn) return null;
  return (
    <Callout icon="person" title={words.signInAgain.title} message={words.signInAgain.message} testID="sign-in-again">
      <Button compact variant="secondary" label={words.signIn} onPress={() => navigation.navigate('SignIn')} />
    </Callout>
  );
}
