import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../utils/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, and "on" shows as a tick as well as a colour. */
export function Toggle({ label, hint, icon, value, onChange, disabled }: Props) {
  const { colors } = useTheme();
  const track = value
    ? ({ backgroundColor: colors.action, borderColor: colors.action, alignItems: 'flex-end' } as const)
    : ({ borderColor: colors.border, alignItems: 'flex-start' } as const);
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      title={label}
      subtitle={hint}
      icon={icon}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: value ? colors.onAction : colors.border }]}>
            {value && <Icon name="check" color="action" size={16} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
