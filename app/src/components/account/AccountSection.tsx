import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlanSentence } from '../../hooks/usePlanSentence';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useWords } from '../../hooks/useWords';
import { List, ListRow, Section } from '../ui';
import { SignInAgainBanner } from './SignInAgainBanner';

export function AccountSection() {
  const { account: words } = useWords().words;
  const navigation = useAppNavigation();
  const { account, isPlus, needsSignIn } = useAccount();
  const plan = usePlanSentence();
  const { status, syncNow } = useSyncStatus();
  const signOut = useSignOut();

  return (
    <Section title={words.title}>
      <SignInAgainBanner />
      <List>
        {account ? (
          <ListRow icon="person" title={account.username} subtitle={plan} />
        ) : (
          <ListRow
            icon="person"
            title={words.signIn}
            subtitle={words.optional}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {isPlus && !needsSignIn && (
          <ListRow
            icon="cloud"
            title={words.sync.now}
            subtitle={words.sync[status]}
            trailing={false}
            onPress={syncNow}
          />
        )}
        {!isPlus && <ListRow icon="star" title={words.plus.see} onPress={() => navigation.navigate('Paywall')} />}
        {account && <ListRow icon="signOut" title={words.signOut.action} trailing={false} onPress={signOut} />}
      </List>
    </Section>
  );
}
