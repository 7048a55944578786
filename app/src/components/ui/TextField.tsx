import { removeSecrets } from '@notice/core';
import { useState, type ReactNode } from 'react';
import { useField } from 'react-final-form';
import { StyleSheet, TextInput, type StyleProp, type ViewStyle } from 'react-native';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { radius, size, space } from '../../utils/tokens';
import { Callout } from './Callout';
import { FieldError } from './FieldError';
import { describePurpose, type FieldPurpose } from './fieldPurposes';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  /** The field's name in the react-final-form around it. */
  name: string;
  purpose: FieldPurpose;
  label: string;
  hint?: string;
  /** Returns the message to show, in the reader's language. */
  validate?: (value: string) => string | undefined;
  /** The keyboard's Enter key. */
  onSubmit?: () => void;
  autoFocus?: boolean;
  /** A button beside the box. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The app's only text input. The form never holds a secret typed into free text, so nothing can save or send one. */
export function TextField({ name, purpose, label, hint, validate, onSubmit, autoFocus, trailing, style }: Props) {
  const { colors } = useTheme();
  const { words, direction } = useWords();
  const font = useTextStyle('body');
  const { freeText, latin, ownSecret, input: inputProps } = describePurpose(purpose);
  const { input, meta } = useField<string>(name, { validate: validate && ((value) => validate(value ?? '')) });
  // What was typed stays on screen until the field is left: changing it under the cursor would garble the rest.
  const [withSecret, setWithSecret] = useState<{ typed: string; kept: string }>();
  const error: unknown = meta.touched && (meta.error ?? (!meta.dirtySinceLastSubmit && meta.submitError));
  const note = hint ?? (ownSecret ? words.common.notGovernmentLogin : undefined);

  function change(typed: string) {
    const kept = freeText ? removeSecrets(typed).text : typed;
    setWithSecret(kept === typed ? undefined : { typed, kept });
    input.onChange(kept);
  }

  return (
    <Stack gap="xs" style={style}>
      <Text bold>{label}</Text>
      {!!note && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
      <Row style={{ alignItems: 'flex-end' }}>
        <TextInput
          autoComplete="off"
          {...inputProps}
          {...(latin ? { dir: 'ltr' } : {})}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={note}
          autoFocus={autoFocus}
          value={withSecret?.kept === input.value ? withSecret.typed : input.value}
          onChangeText={change}
          onFocus={() => input.onFocus()}
          onBlur={() => {
            setWithSecret(withSecret && { typed: withSecret.kept, kept: withSecret.kept });
            input.onBlur();
          }}
          onSubmitEditing={onSubmit}
          submitBehavior={onSubmit && 'submit'}
          style={[
            styles.input,
            font,
            { color: colors.text, backgroundColor: colors.card, borderColor: error ? colors.danger : colors.border },
            { textAlign: !latin && direction === 'rtl' ? 'right' : 'left' },
            purpose === 'note' && styles.tall,
          ]}
        />
        {trailing}
      </Row>
      {typeof error === 'string' && <FieldError message={error} />}
      {withSecret && (
        <Stack aria-live="polite">
          <Callout icon="lock" message={words.common.secretRemoved} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: size.button, padding: space.md, borderWidth: 1.5, borderRadius: radius.md },
  tall: { minHeight: 2 * size.button, textAlignVertical: 'top' },
});
