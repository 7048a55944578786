import type { Language } from '@notice/core';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../utils/tokens';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox' | 'button';
  language?: Language;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, selected = false, onPress, role = 'checkbox', language, style }: ChipProps) {
  const { colors } = useTheme();
  const paint = selected
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, paint, style]}
    >
      {selected && <Icon name="check" color="onAction" size={18} />}
      <Text variant="small" color={selected ? 'onAction' : 'text'} bold={selected} language={language}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Lines the options up in columns. */
  grid?: boolean;
}

/** One of a few options, all in view. For several at once, put Chips in a Row. */
export function Choice<Value>({ label, options, value, onChange, grid }: Props<Value>) {
  return (
    <Stack gap="sm">
      <Text bold>{label}</Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={grid && styles.cell}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '47%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
