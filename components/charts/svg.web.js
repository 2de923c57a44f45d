// A browser has these itself, so its first screen need not load the library.
export const Svg = 'svg';
export const Path = 'path';
