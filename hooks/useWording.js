import { createContext, use } from 'react';

export const WordingContext = createContext(null);

/** `{ t, format, today }`: strings, dates and numbers in the app's language. */
export const useWording = () => use(WordingContext);
