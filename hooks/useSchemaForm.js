import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/** A form whose values are checked by `schema` on Save, and again as its errors are mended. */
export const useSchemaForm = (schema, defaultValues) =>
	useForm({ resolver: standardSchemaResolver(schema), defaultValues });
