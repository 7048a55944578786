import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import { Button } from '../ui';

/** The rights guide stays within reach when nothing else can be opened. */
export function RightsButton() {
  const navigation = useAppNavigation();
  const { rights } = useWords().words.common;
  return <Button variant="secondary" icon="rights" label={rights} onPress={() => navigation.navigate('Rights')} />;
}
