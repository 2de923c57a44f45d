import { CONTEXT, requestFor } from './inference';

/** Resolves with `complete(model, prompt, signal, onText)`, which runs on llama.rn. */
export async function loadEngine() {
	const { initLlama } = await import('llama.rn');

	return async function complete(model, prompt, signal, onText) {
		const context = await initLlama({ model, ...CONTEXT });
		const stop = () => context.stopCompletion();
		signal.addEventListener('abort', stop);
		try {
			if (signal.aborted) throw new Error('Cancelled while the model was loading');
			const result = await context.completion(
				{ ...requestFor(prompt), enable_thinking: false },
				// A stop that comes just before the completion starts is forgotten, so it is repeated.
				({ token }) => (signal.aborted ? stop() : onText(token)),
			);
			// A cancel, the token limit and a failed decode also resolve, with part of a reply.
			if (!result.stopped_eos || result.interrupted || result.truncated) {
				throw new Error('The model did not finish');
			}
			return result.text;
		} finally {
			// Stopping a released context throws.
			signal.removeEventListener('abort', stop);
			await context.release();
		}
	};
}
