import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../utils/tokens';

export function Spinner() {
  return <ActivityIndicator aria-hidden size="large" color={useTheme().colors.action} style={{ padding: space.lg }} />;
}
