import { useCramped } from '../../hooks/useCramped';
import { useWords, type AppWords } from '../../hooks/useWords';
import { IconBadge, Row, Stack, Text, type IconName } from '../ui';

const ICONS = {
  notAdvice: 'attorney',
  mistakes: 'search',
  notGovernment: 'never',
  photos: 'lock',
  noCaseAccess: 'hide',
  noLogin: 'rights',
  noPrediction: 'question',
  noTracking: 'place',
} satisfies Partial<Record<keyof AppWords['onboarding'], IconName>>;

export function Promises({ ids }: { ids: (keyof typeof ICONS)[] }) {
  const { onboarding } = useWords().words;
  const cramped = useCramped();
  return (
    <Stack gap="xl">
      {ids.map((id) => (
        <Row key={id} gap="lg" style={{ alignItems: 'flex-start' }}>
          {!cramped && <IconBadge name={ICONS[id]} />}
          <Stack gap="xs" style={{ flex: 1 }}>
            <Text bold level={2}>
              {onboarding[id].title}
            </Text>
            <Text color="muted">{onboarding[id].text}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
