import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './render';

/** Presses the control with `role` and `name`, and lets the resulting requests and renders finish. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressRadio(name) {
  return pressControl('radio', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
