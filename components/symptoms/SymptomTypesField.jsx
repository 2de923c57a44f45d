import { NamesField } from './NamesField';

/** Any number of symptom types, as a list of ids. It takes `label`, `value`, `onChange` and `error`. */
export const SymptomTypesField = (props) => <NamesField collection="symptomTypes" {...props} />;
