import { useCramped } from '../../hooks/useCramped';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../utils/tokens';
import { Icon, Text, Touchable, type IconName } from '../ui';

interface Props {
  icon: IconName;
  tone: 'action' | 'attorney';
  title: string;
  hint: string;
  onPress(): void;
}

/** A large way in to help. Two share a row where they fit. */
export function Tile({ icon, tone, title, hint, onPress }: Props) {
  const { colors } = useTheme();
  const shape = {
    flexGrow: 1,
    flexBasis: useCramped() ? '100%' : 156,
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.lg,
  } as const;
  return (
    <Touchable onPress={onPress} style={[shape, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} size={28} />
      <Text bold color={tone}>
        {title}
      </Text>
      <Text variant="small" color="muted">
        {hint}
      </Text>
    </Touchable>
  );
}
