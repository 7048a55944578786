import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../utils/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const TONES = {
  info: { ink: 'action', fill: 'actionFill', icon: 'info' },
  caution: { ink: 'caution', fill: 'cautionFill', icon: 'warning' },
  attorney: { ink: 'attorney', fill: 'attorneyFill', icon: 'attorney' },
  error: { ink: 'danger', fill: 'dangerFill', icon: 'warning' },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
  testID?: string;
}

/** A message that stays in the page. An error is announced when it appears. */
export function Callout({ tone = 'info', icon, title, message, children, testID }: Props) {
  const { colors } = useTheme();
  const cramped = useCramped();
  const { ink, fill, icon: toneIcon } = TONES[tone];
  return (
    <Stack
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? 'assertive' : undefined}
      style={{ backgroundColor: colors[fill], padding: space.lg, borderRadius: radius.lg }}
    >
      <Row gap="md" style={{ alignItems: 'flex-start', flexDirection: cramped ? 'column' : 'row' }}>
        <View style={{ paddingTop: 2 }}>
          <Icon name={icon ?? toneIcon} color={ink} />
        </View>
        <Text bold={!!title} color={title ? ink : 'text'}>
          {title ?? message}
        </Text>
      </Row>
      {!!title && !!message && <Text>{message}</Text>}
      {children}
    </Stack>
  );
}
