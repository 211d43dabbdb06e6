import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ThemeProvider} from '../../theme';
import {OverlayProvider} from '../OverlayProvider';

function Providers({children}) {
  return (
    <ThemeProvider>
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  );
}

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

export async function renderComponent(element) {
  render(element, {wrapper: Providers});
  await flushUpdates();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
