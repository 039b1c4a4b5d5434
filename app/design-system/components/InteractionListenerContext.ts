import { createContext } from 'react';

/** Called on each keystroke and press, because keyboards and screen readers produce no touch. */
export const InteractionListenerContext = createContext<(() => void) | null>(null);
