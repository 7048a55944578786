import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../utils/tokens';

export function Spinner({ small }: { small?: boolean }) {
  return (
    <ActivityIndicator
      aria-hidden
      animating={!useReducedMotion()}
      hidesWhenStopped={false}
      size={small ? 'small' : 'large'}
      color={useTheme().colors.action}
      style={!small && { padding: space.lg }}
    />
  );
}
