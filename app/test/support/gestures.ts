import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './app';

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle(100);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settle(100);
}
