import { useWords } from '../../hooks/useWords';
import { Stack } from './Layout';
import { Text } from './Text';

/** The quiet lines at the foot of anything that explains. */
export function Disclaimer() {
  const { core, words } = useWords();
  const isUnchecked = core.status.modelTranslated && !core.status.reviewedByAPerson;
  const lines = [words.common.disclaimer, ...(isUnchecked ? [words.common.modelTranslated] : [])];
  return (
    <Stack gap="sm">
      {lines.map((line) => (
        <Text key={line} variant="small" color="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );
}
