import {render} from '@testing-library/react-native';
import {advanceTime} from '../../../test/render';
import {ThemeProvider} from '../../theme';
import {OverlayProvider} from '../OverlayProvider';

function Providers({children}) {
  return (
    <ThemeProvider>
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  );
}

export async function renderComponent(element) {
  render(element, {wrapper: Providers});
  await advanceTime();
}
