import { useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePreferences } from '../../hooks/usePreferences';
import { useWords } from '../../hooks/useWords';
import { Button, LetterArt, List, ListRow, Screen, Stack, Text } from '../ui';
import { BackButton } from '../ui/Screen';
import { LanguageGrid } from '../welcome/LanguageGrid';
import { Promises } from '../welcome/Promises';

export function OnboardingScreen() {
  const [languageChosen, setLanguageChosen] = useState(false);
  return languageChosen ? (
    <DisclaimerStep onBack={() => setLanguageChosen(false)} />
  ) : (
    <LanguageStep onContinue={() => setLanguageChosen(true)} />
  );
}

function LanguageStep({ onContinue }: { onContinue(): void }) {
  const { common, onboarding } = useWords().words;
  const navigation = useAppNavigation();
  return (
    <Screen
      leading={<View />}
      trailing={
        <Button
          compact
          variant="quiet"
          icon="rights"
          label={common.rights}
          style={{ alignSelf: 'center', flexShrink: 1 }}
          onPress={() => navigation.navigate('Rights')}
        />
      }
      footer={<Button label={common.continue} onPress={onContinue} />}
    >
      <Stack gap="sm" style={{ alignItems: 'center' }}>
        <LetterArt height={84} />
        <Text variant="title" center>
          {onboarding.welcome}
        </Text>
        <Text variant="small" color="muted" center>
          {onboarding.pitch}
        </Text>
      </Stack>
      <Stack>
        <Text bold level={2}>
          {common.language}
        </Text>
        <LanguageGrid />
      </Stack>
    </Screen>
  );
}

function DisclaimerStep({ onBack }: { onBack(): void }) {
  const { onboarding } = useWords().words;
  const { update } = usePreferences();
  const navigation = useAppNavigation();
  const accept = () => update({ disclaimerAccepted: true });

  return (
    <Screen title={onboarding.beforeYouStart} leading={<BackButton onPress={onBack} />}>
      <Promises ids={['notAdvice', 'mistakes', 'notGovernment', 'photos']} />
      <List>
        <ListRow icon="rights" title={onboarding.neverDoes} onPress={() => navigation.navigate('NeverDoes')} />
      </List>
      <Stack gap="sm">
        <Button label={onboarding.accept} onPress={accept} />
        <Button
          variant="quiet"
          label={onboarding.acceptAndSignIn}
          onPress={() => {
            accept();
            navigation.navigate('SignIn');
          }}
        />
      </Stack>
    </Screen>
  );
}
