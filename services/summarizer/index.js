import { createQueue } from '@/lib/queue';
import { loadEngine } from './engine';
import { fetchModel, findModel, removeLeftovers } from './modelFile';
import { readModelSource } from './modelSource';

let generation = null;
// A cancelled engine takes a moment to free its memory, and two would not fit.
const inTurn = createQueue();

async function runModel(prompt, signal, onText) {
	const model = await findModel(await readModelSource());
	if (!model) throw new Error('The model is not on this device');
	const complete = await loadEngine();
	if (signal.aborted) throw new Error('Cancelled before the model was loaded');
	return complete(model, prompt, signal, onText);
}

/** The `Summarizer`: one model file, fetched once, and inference on this device. */
export const summarizer = {
	async isModelReady() {
		const source = await readModelSource();
		await removeLeftovers(source);
		if (!(await findModel(source))) return false;
		// A browser fetches the engine now, in case it goes offline. Generating tries again.
		loadEngine().catch(() => {});
		return true;
	},

	/** Reports a share from 0 to 1. A failure or an abort rejects and leaves no file. */
	async downloadModel(onProgress, signal) {
		const source = await readModelSource();
		await loadEngine();
		await fetchModel(source, (bytes) => onProgress(Math.min(1, bytes / source.bytes)), signal);
	},

	/**
	 * Resolves with the whole reply to `{ messages, schema }`, and rejects on anything less.
	 * `onText` gets each piece as it is written.
	 */
	generate(prompt, signal, onText) {
		const controller = (generation = new AbortController());
		if (signal.aborted) controller.abort();
		signal.addEventListener('abort', () => controller.abort());
		return inTurn(() => runModel(prompt, controller.signal, onText));
	},

	cancel: () => generation?.abort(),
};
