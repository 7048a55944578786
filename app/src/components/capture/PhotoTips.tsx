import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { PALETTES, PAPER } from '../../utils/tokens';
import { Card, Icon, Row, Text } from '../ui';

export function PhotoTips() {
  const { colors } = useTheme();
  const { tips } = useWords().words.capture;
  return (
    <Card gap="sm">
      <View aria-hidden style={{ alignItems: 'center' }}>
        <Svg width={96} height={112} viewBox="0 0 96 112" fill="none" strokeLinecap="round">
          <Rect
            x={16}
            y={14}
            width={64}
            height={84}
            rx={5}
            fill={PAPER}
            stroke={PALETTES.light.hairline}
            strokeWidth={2}
          />
          <Path
            d="M26 30h20M26 42h44M26 52h38M26 62h44M26 72h34M26 82h22"
            stroke={PALETTES.light.border}
            strokeWidth={2.5}
          />
          <Path
            d="M4 22V12a8 8 0 0 1 8-8h10M74 4h10a8 8 0 0 1 8 8v10M92 90v10a8 8 0 0 1-8 8H74M22 108H12a8 8 0 0 1-8-8V90"
            stroke={colors.action}
            strokeWidth={4}
          />
        </Svg>
      </View>
      {Object.values(tips).map((tip) => (
        <Row key={tip} gap="md">
          <Icon name="check" color="action" size={20} />
          <Text variant="small">{tip}</Text>
        </Row>
      ))}
    </Card>
  );
}
