import { useSpeech } from '../../hooks/useSpeech';
import { useWords } from '../../hooks/useWords';
import { Button } from './Button';
import { Text } from './Text';

export function ReadAloud({
  passages,
  variant = 'secondary',
}: {
  passages: string[];
  variant?: 'secondary' | 'quiet';
}) {
  const { speech } = useWords().words.common;
  const { state, start, stop } = useSpeech();
  const speaking = state === 'speaking';
  return (
    <>
      <Button
        compact
        variant={variant}
        icon={speaking ? 'stop' : 'speak'}
        label={speaking ? speech.stop : speech.start}
        onPress={speaking ? stop : () => void start(passages)}
      />
      {state === 'no-voice' && (
        <Text role="alert" variant="small" color="muted" style={{ width: '100%' }}>
          {speech.noVoice}
        </Text>
      )}
    </>
  );
}
