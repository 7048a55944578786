import { Row, Stack, Text } from '../ui';

export function Points({ points, bold }: { points: string[]; bold?: boolean }) {
  return (
    <Stack role="list" gap="sm">
      {points.map((point, index) => (
        <Row key={index} role="listitem" style={{ alignItems: 'flex-start' }}>
          <Text aria-hidden bold color="action" style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text bold={bold}>{point}</Text>
        </Row>
      ))}
    </Stack>
  );
}
