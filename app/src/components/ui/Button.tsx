import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { useTheme } from '../../hooks/useTheme';
import { radius, size, space, type ColorName } from '../../utils/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { ink: 'onAction', fill: 'action', edge: 'action' },
  secondary: { ink: 'action', fill: 'card', edge: 'action' },
  quiet: { ink: 'action' },
  attorney: { ink: 'onAction', fill: 'attorney', edge: 'attorney' },
  danger: { ink: 'danger', edge: 'danger' },
} satisfies Record<string, Look>;
const DISABLED: Look = { ink: 'muted', fill: 'hairline' };

interface Look {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** As wide as its label, for a lesser action or a row of them. */
  compact?: boolean;
  busy?: boolean;
}

export function Button({ label, variant = 'primary', icon, compact, busy, disabled, style, ...rest }: Props) {
  const { colors } = useTheme();
  const { ink, fill, edge }: Look = disabled ? DISABLED : VARIANTS[variant];
  const paint = { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : 'transparent' };
  const shownIcon = useCramped() && variant !== 'quiet' ? undefined : icon;
  const flush = compact && variant === 'quiet';
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, flush && styles.flush, paint, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        shownIcon && <Icon name={shownIcon} color={ink} size={22} />
      )}
      <Text variant={compact ? 'small' : 'body'} color={ink} bold center={!flush}>
        {label}
      </Text>
    </Touchable>
  );
}

/** For the few icons that everyone knows. The label is read aloud. */
export function IconButton(props: TouchableProps & { icon: IconName; label: string; color?: ColorName }) {
  const { icon, label, color = 'action', style, ...rest } = props;
  return (
    <Touchable aria-label={label} style={[styles.iconButton, rest.disabled && { opacity: 0.3 }, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  compact: { minHeight: size.target, alignSelf: 'flex-start', paddingHorizontal: space.md },
  flush: { paddingHorizontal: 0, borderWidth: 0 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
