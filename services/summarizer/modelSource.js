import source from '@/public/model.json';

/** Which model to use: `{ name, url, bytes, memoryBytes }`. A phone build carries the setting. */
export const readModelSource = async () => source;
