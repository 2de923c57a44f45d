// Both engines are llama.cpp and take these under the same names.

/** Room for a prompt of 6,000 tokens, an error in that estimate, and the reply. */
export const CONTEXT = { n_ctx: 8192, n_parallel: 1, n_batch: 256, ctx_shift: false };

export const requestFor = ({ messages, schema }) => ({
	messages,
	response_format: { type: 'json_schema', json_schema: { name: 'notes', strict: true, schema } },
	n_predict: 800,
	temperature: 0.3,
});
