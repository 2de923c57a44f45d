import wasmAddress from '@wllama/wllama/esm/wasm/wllama.wasm';

import { CONTEXT, requestFor } from './inference';

let heldWasm;

/** Keeps the engine's binary in the page, so that generating needs no connection. */
async function holdWasm() {
	const response = await fetch(wasmAddress);
	if (!response.ok) throw new Error(`The engine's address answered ${response.status}`);
	return URL.createObjectURL(await response.blob());
}

/** Resolves with `complete(model, prompt, signal, onText)`, which runs on wllama in a worker. */
export async function loadEngine() {
	const { Wllama } = await import('@wllama/wllama');
	heldWasm ??= await holdWasm();

	return async function complete(model, prompt, signal, onText) {
		const wllama = new Wllama({ default: heldWasm }, { suppressNativeLog: true });
		// Otherwise an older browser would fetch another build from a CDN.
		wllama.setCompat(null);
		// Ending the worker stops it at once, even halfway through loading or a batch.
		const stop = () => wllama.exit();
		signal.addEventListener('abort', stop);
		try {
			await wllama.loadModel([model], CONTEXT);
			let text = '';
			let ending;
			await wllama.createChatCompletion({
				...requestFor(prompt),
				chat_template_kwargs: { enable_thinking: false },
				abortSignal: signal,
				stream: true,
				onData({ choices: [choice] }) {
					const piece = choice?.delta.content ?? '';
					text += piece;
					ending = choice?.finish_reason ?? ending;
					onText(piece);
				},
			});
			if (ending !== 'stop') throw new Error('The model did not finish');
			return text;
		} finally {
			signal.removeEventListener('abort', stop);
			await stop();
		}
	};
}
