import { useRecords } from './useRecords';

/** The record of `collection` that another points at; undefined without one, or while it loads. */
export const useLinked = (collection, id) =>
	useRecords(collection)?.find((record) => record.id === id);
