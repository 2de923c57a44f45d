export const DosePrompts = ({ children }) => children;
