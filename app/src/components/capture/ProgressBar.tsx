import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../utils/tokens';

/** One piece for each step, filled only when that step is really done. */
export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={{ flexDirection: 'row', gap: space.xs }}
    >
      {Array.from({ length: total }, (_, step) => (
        <View
          key={step}
          style={{
            flex: 1,
            height: 10,
            borderRadius: radius.round,
            backgroundColor: step < done ? colors.action : colors.hairline,
          }}
        />
      ))}
    </View>
  );
}
