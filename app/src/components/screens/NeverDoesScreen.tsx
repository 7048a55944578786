import { useWords } from '../../hooks/useWords';
import { Disclaimer, Screen } from '../ui';
import { Promises } from '../welcome/Promises';

export function NeverDoesScreen() {
  return (
    <Screen title={useWords().words.onboarding.neverDoes}>
      <Promises ids={['notGovernment', 'noCaseAccess', 'noLogin', 'noPrediction', 'photos', 'noTracking']} />
      <Disclaimer />
    </Screen>
  );
}
