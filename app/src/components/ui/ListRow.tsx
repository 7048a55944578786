import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { size, space } from '../../utils/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'onPress' | 'children'> {
  title: string;
  subtitle?: string;
  /** Whether the title is bold. Unless told, it is when lines follow it. */
  bold?: boolean;
  icon?: IconName;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Stands in place of the arrow. */
  trailing?: ReactNode;
  /** More lines under the title. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, bold, icon, leading, trailing, children, onPress, ...rest }: Props) {
  const cramped = useCramped();
  const content = (
    <>
      {!cramped && (leading ?? (icon && <Icon name={icon} color="action" />))}
      <View style={styles.words}>
        <Text bold={bold ?? (!!subtitle || !!children)}>{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="forward" color="muted" size={20} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.button, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
});
