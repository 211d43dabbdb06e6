import {createContext} from 'react';

/** True while a ConfirmDialog waits for an answer. */
export const IsConfirmingContext = createContext(false);
