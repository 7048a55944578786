import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import { Button } from '../ui';

export function FindHelpButton() {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="attorney"
      label={useWords().words.common.findHelp}
      onPress={() => navigation.navigate('Attorneys')}
    />
  );
}
