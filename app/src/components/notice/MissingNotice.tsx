import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import { Button, EmptyState, Screen } from '../ui';

/** For an old link to a notice that was deleted, or that is on another device. */
export function MissingNotice() {
  const { capture, explanation } = useWords().words;
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState icon="letter" title={explanation.missing}>
        <Button label={capture.processing.home} onPress={() => navigation.popTo('Home')} />
      </EmptyState>
    </Screen>
  );
}
