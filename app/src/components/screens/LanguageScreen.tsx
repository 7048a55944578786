import { useGoBack } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import { Disclaimer, Screen } from '../ui';
import { LanguageGrid } from '../welcome/LanguageGrid';

export function LanguageScreen() {
  return (
    <Screen title={useWords().words.common.language}>
      <LanguageGrid onChosen={useGoBack()} />
      <Disclaimer />
    </Screen>
  );
}
