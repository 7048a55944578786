import { fireEvent, render, screen } from '@testing-library/react-native';
import { Form } from 'react-final-form';
import core from '../../core/locales/en';
import words from '../locales/en';
import { FIELD_PURPOSES } from '../src/components/ui/fieldPurposes';
import { TextField } from '../src/components/ui/TextField';
import { WordingContext } from '../src/hooks/useWords';

function showField(props) {
  const onSubmit = jest.fn();
  render(
    <WordingContext value={{ language: 'en', words, core }}>
      <Form onSubmit={(values) => onSubmit(values.field)}>
        {({ form }) => <TextField name="field" label="Field" onSubmit={form.submit} {...props} />}
      </Form>
    </WordingContext>,
  );
  const input = screen.getByLabelText('Field');
  function submit(text) {
    fireEvent.changeText(input, text);
    fireEvent(input, 'submitEditing');
    return onSubmit.mock.lastCall?.[0];
  }
  return { input, submit };
}

const purposesWith = (flag) => Object.keys(FIELD_PURPOSES).filter((purpose) => FIELD_PURPOSES[purpose][flag]);

test('the app asks for these things and no others', () => {
  expect(Object.keys(FIELD_PURPOSES).sort()).toEqual([
    'app-new-password',
    'app-password',
    'app-pin',
    'app-recovery-code',
    'app-username',
    'date-part',
    'label',
    'note',
    'phone',
    'question',
    'receipt-number',
    'search',
  ]);
});

test.each(purposesWith('freeText'))('a password typed into a %s never reaches the form', (purpose) => {
  const { input, submit } = showField({ purpose });
  expect(submit('my USCIS password is Tr0ub4dor!9')).not.toContain('Tr0ub4dor');
  expect(screen.getByText(words.common.secretRemoved)).toBeTruthy();
  fireEvent(input, 'blur');
  expect(input.props.value).not.toContain('Tr0ub4dor');
});

test('ordinary text is kept as typed', () => {
  const text = 'I forgot my password. My receipt is IOE0912345678 ';
  expect(showField({ purpose: 'note' }).submit(text)).toBe(text);
  expect(screen.queryByText(words.common.secretRemoved)).toBeNull();
});

test.each(purposesWith('ownSecret'))('the %s field is hidden and says that it is no government login', (purpose) => {
  expect(showField({ purpose }).input.props.secureTextEntry).toBe(true);
  expect(screen.getByText(words.common.notGovernmentLogin)).toBeTruthy();
});

test('an error shows beside the field and stops the form', () => {
  const { submit } = showField({ purpose: 'label', validate: (value) => (value ? undefined : 'Needed') });
  expect(submit('')).toBeUndefined();
  expect(screen.getByText('Needed')).toBeTruthy();
});
