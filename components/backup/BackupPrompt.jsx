export const BackupPrompt = () => null;
