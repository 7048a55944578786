import { useDraft } from '../../hooks/useDraft';
import { useWords } from '../../hooks/useWords';
import { Button, Stack } from '../ui';

export function AddPages() {
  const { capture } = useWords().words;
  const { pages, preparing, cameraDenied, uploadSources, addPages } = useDraft();
  const first = pages.length === 0;
  const main = cameraDenied ? uploadSources[0] : 'camera';
  const looks = {
    camera: { icon: 'camera', label: first ? capture.takePhoto : capture.takeAnother },
    photos: { icon: 'photo', label: capture.choosePhotos },
    files: { icon: 'upload', label: capture.chooseFile },
  } as const;

  return (
    <Stack gap="sm">
      {(['camera', ...uploadSources] as const).map((source) => (
        <Button
          key={source}
          {...looks[source]}
          variant={first && source === main ? 'primary' : 'secondary'}
          disabled={preparing}
          onPress={() => void addPages(source)}
        />
      ))}
    </Stack>
  );
}
