export const AppLock = ({ children }) => children;
