import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { PALETTES, PAPER } from '../../utils/tokens';

/** A crowded letter, and the few plain words that it turns into. */
export function LetterArt({ height }: { height: number }) {
  const { colors } = useTheme();
  const { border: print, hairline: edge } = PALETTES.light;
  return (
    <View aria-hidden>
      <Svg height={height} width={height * 1.25} viewBox="0 0 150 120">
        <Circle cx={70} cy={60} r={58} fill={colors.actionFill} />
        <G transform="rotate(-7 58 58)">
          <Rect x={24} y={12} width={70} height={92} rx={7} fill={PAPER} stroke={edge} strokeWidth={1.5} />
          <Rect x={31} y={52} width={38} height={12} rx={4} fill={PALETTES.dark.caution} />
          <Path
            d="M35 27h24M35 37h48M35 45h42M35 58h30M35 71h46M35 79h40M35 87h26"
            stroke={print}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </G>
        <Path
          d="M96 52h36a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14h-26l-14 12v-12.6a14 14 0 0 1-10-13.4v-16a14 14 0 0 1 14-14z"
          fill={colors.action}
        />
        <Path d="M97 68h34M97 80h21" stroke={colors.onAction} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
