import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { phoneNumbersIn } from '../../utils/printedNumbers';
import { radius, space } from '../../utils/tokens';
import { CallButton } from '../help/CallButton';
import { Row, Stack, Text } from '../ui';

export function Steps({ steps }: { steps: string[] }) {
  const { colors } = useTheme();
  return (
    <Stack role="list" gap="lg">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap="md" style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.actionFill }]}>
            <Text variant="small" bold center color="action" language="en">
              {index + 1}
            </Text>
          </View>
          <Stack gap="sm" style={styles.words}>
            <Text>{step}</Text>
            {phoneNumbersIn(step).map((phone) => (
              <CallButton key={phone} phone={phone} />
            ))}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: {
    minWidth: 30,
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
  words: { flex: 1 },
});
