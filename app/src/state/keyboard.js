import { createContext, useContext } from 'react';

export const KeyboardVisibilityContext = createContext(false);

export const useKeyboardVisibility = () => useContext(KeyboardVisibilityContext);
