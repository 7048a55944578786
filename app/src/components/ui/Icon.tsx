import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { radius, size as sizes, type ColorName } from '../../utils/tokens';
import { ICONS, type IconName } from './icons';

const POINTING: IconName[] = ['back', 'forward', 'send', 'signOut'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the word beside it carries the meaning. */
export function Icon({ name, color = 'text', size = sizes.icon }: Props) {
  const { colors } = useTheme();
  const mirrored = useWords().direction === 'rtl' && POINTING.includes(name);
  const Drawing = ICONS[name];
  return (
    <View aria-hidden style={mirrored && { transform: [{ scaleX: -1 }] }}>
      <Drawing color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

/** An icon on a tinted disc. */
export function IconBadge({ name, color = 'action', fill = 'actionFill', size = 44 }: Props & { fill?: ColorName }) {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: radius.round, backgroundColor: colors[fill] };
  return (
    <View style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} color={color} size={size * 0.52} />
    </View>
  );
}
