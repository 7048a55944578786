import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../utils/tokens';
import { Text } from './Text';

type Spaced = ViewProps & { gap?: keyof typeof space };

export function Stack({ gap = 'md', style, ...rest }: Spaced) {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Spaced & { wrap?: boolean }) {
  return <View style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, style]} {...rest} />;
}

export function Card({ style, ...rest }: Spaced) {
  const { colors } = useTheme();
  return (
    <Stack style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }, style]} {...rest} />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}

/** A card of ListRows or Toggles, with a line between them. */
export function List({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack>
      <Text variant="heading">{title}</Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: { padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
  list: { gap: 0, paddingVertical: 0 },
});
