import { createContext, use } from 'react';

import { PALETTES } from '@/constants/palette';

export const SchemeContext = createContext('light');

/** The theme's colours by token, for props that cannot take a class. */
export const useColors = () => PALETTES[use(SchemeContext)];
