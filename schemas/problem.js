/** A schema's error message: a string's key and its values, translated where it is shown. */
export const problem = (key, values) => JSON.stringify([key, values ?? {}]);

/** The `[key, values]` of a message. One that zod wrote itself reads as "not valid". */
export const readProblem = (message) =>
	message?.startsWith('["') ? JSON.parse(message) : ['errors.invalid', {}];
