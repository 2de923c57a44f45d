// Stands in for services/summarizer, with canned notes and the faults that a test asks for.
const CANNED_NOTE = 'A steady stretch.';

export const model = {
	reset() {
		Object.assign(model, {
			isDownloaded: true,
			/** Thrown by the next downloads and generations. */
			failure: null,
			/** Work goes on until it is aborted. */
			isSlow: false,
			reply: null,
			signal: null,
		});
	},
};

async function work(signal) {
	model.signal = signal;
	if (model.failure) throw model.failure;
	if (!model.isSlow) return;
	await new Promise((_, reject) =>
		signal.addEventListener('abort', () => reject(new Error('Aborted'))),
	);
}

export const summarizer = {
	isModelReady: async () => model.isDownloaded,
	async downloadModel(onProgress, signal) {
		onProgress(0.5);
		await work(signal);
		model.isDownloaded = true;
	},
	async generate({ schema }, signal) {
		if (!model.isDownloaded) throw new Error('The model is not on this device');
		await work(signal);
		const notes = Object.fromEntries(schema.required.map((key) => [key, CANNED_NOTE]));
		return model.reply ?? JSON.stringify(notes);
	},
};
