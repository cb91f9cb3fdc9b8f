import { noop } from 'es-toolkit';
import { createContext } from 'react';

/** Tells the sheet around a field that closing it would now lose something. */
export const TypingContext = createContext<() => void>(noop);
