import { useSpeech } from '../../hooks/useSpeech';
import { useWords } from '../../hooks/useWords';
import { Button, Text } from '../ui';

export function SayInEnglish({ sentences }: { sentences: string[] }) {
  const { common, help } = useWords().words;
  const { state, start, stop } = useSpeech('en');
  const speaking = state === 'speaking';
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon={speaking ? 'stop' : 'speak'}
        label={speaking ? common.speech.stop : help.rights.speak}
        accessibilityHint={sentences[0]}
        onPress={speaking ? stop : () => void start(sentences)}
      />
      {state === 'no-voice' && (
        <Text role="alert" variant="small" color="muted">
          {common.speech.noVoice}
        </Text>
      )}
    </>
  );
}
