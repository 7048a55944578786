import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import { Button, EmptyState, type IconName } from '../ui';

export function NoNotices({ icon }: { icon: IconName }) {
  const { home } = useWords().words;
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={icon} title={home.empty} message={home.emptyHint}>
      <Button variant="secondary" icon="camera" label={home.scan} onPress={() => navigation.navigate('Capture')} />
    </EmptyState>
  );
}
