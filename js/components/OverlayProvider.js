import {ConfirmProvider} from './ConfirmDialog';
import {SnackbarProvider} from './Snackbar';

/** Hosts sheets, dialogs and the snackbar. Their content reaches only the providers above this one. */
export function OverlayProvider({children}) {
  return (
    <SnackbarProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </SnackbarProvider>
  );
}
