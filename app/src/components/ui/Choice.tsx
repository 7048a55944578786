import type { Language } from '@notice/core';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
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
  /** Lines up with the chips around it, in two columns where they fit. */
  grid?: boolean;
}

export function Chip({ label, selected = false, onPress, role = 'checkbox', language, grid }: ChipProps) {
  const { colors } = useTheme();
  const cell = { flexGrow: 1, flexBasis: useCramped() ? '100%' : '40%' } as const;
  const paint = selected
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, paint, grid && cell]}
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
  grid?: boolean;
}

/** One of a few options, all in view. For several at once, put Chips in a Row. */
export function Choice<Value>({ label, options, value, onChange, grid }: Props<Value>) {
  return (
    <Stack gap="sm">
      <Text bold>{label}</Text>
      <Row wrap role="radiogroup" aria-label={label} style={{ alignItems: 'stretch' }}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            grid={grid}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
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
