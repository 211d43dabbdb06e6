import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './render';

/** Presses the button named `name` and lets the resulting requests and renders finish. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
