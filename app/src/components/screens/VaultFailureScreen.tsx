import { View } from 'react-native';
import { useErase } from '../../hooks/useErase';
import { useVault, type VaultProblem } from '../../hooks/useVault';
import { useWords } from '../../hooks/useWords';
import { RightsButton } from '../device/RightsButton';
import { Button, Screen, Stack, Text } from '../ui';

export function VaultFailureScreen({ problem }: { problem: VaultProblem }) {
  const { common, device } = useWords().words;
  const { vault, settings } = device;
  const { reopen } = useVault();
  const { eraseDevice } = useErase();
  const reason = { unreadable: vault.unreadable, 'key-lost': vault.keyLost, 'newer-format': vault.newerFormat }[
    problem
  ];

  return (
    <Screen title={vault.title} intro={reason} leading={<View />} footer={<RightsButton />}>
      <Button icon="retry" label={common.tryAgain} onPress={reopen} />
      <Stack>
        <Text>{vault.startAgain}</Text>
        <Button variant="danger" icon="delete" label={settings.erase} onPress={() => eraseDevice()} />
      </Stack>
    </Screen>
  );
}
