// The phone's Summarizer, over llama.rn's own JavaScript and the native mocks that it and
// expo-file-system ship.
import { Directory, File, Paths } from 'expo-file-system';

import { sweepCachedFiles } from '@/services/files';
import { summarizer } from '..';
import { readModelSource } from '../modelSource';

jest.mock('llama.rn', () => require('llama.rn/jest/mock'));
jest.mock('../modelSource');

const MODEL = 'GGUF and its weights';
const SOURCE = { name: 'tiny', url: 'http://127.0.0.1/tiny.gguf', bytes: MODEL.length };

const filesIn = (folder) =>
	folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const storedFiles = () => [Paths.cache, Paths.document].flatMap(filesIn);

const serve = (body, ending = () => {}) =>
	jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file, options) => {
		file.create({ overwrite: true });
		file.write(body);
		options.onProgress({ bytesWritten: body.length });
		await ending(options.signal);
	});

const download = (onProgress = () => {}, { signal } = new AbortController()) =>
	summarizer.downloadModel(onProgress, signal);

/** The sweep of a new process, on the same disk. */
function sweepAtLaunch() {
	jest.isolateModules(() => {
		jest.doMock('expo-file-system', () => ({ Directory, Paths }));
		require('@/services/files').sweepCachedFiles();
	});
}

beforeEach(() => {
	storedFiles().forEach((file) => file.delete());
	readModelSource.mockResolvedValue(SOURCE);
	serve(MODEL).mockClear();
});

describe('the download', () => {
	test('reports progress and leaves one model, which a launch does not sweep', async () => {
		expect(await summarizer.isModelReady()).toBe(false);
		const onProgress = jest.fn();
		await download(onProgress);
		sweepAtLaunch();
		expect(onProgress).toHaveBeenLastCalledWith(1);
		expect(await summarizer.isModelReady()).toBe(true);
		expect(storedFiles().map(({ name }) => name)).toEqual(['tiny.gguf']);
	});

	function fillDisk() {
		jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
		throw new Error('L’espace disque est insuffisant');
	}
	test.each([
		['a lost connection', 'GGUF an', () => Promise.reject(new Error('Reset')), undefined],
		['a full disk', 'GGUF an', fillDisk, 'noSpace'],
		['a short body', 'GGUF an', undefined, 'wrongFile'],
		['a sign-in page of the right size', '<html>'.padEnd(MODEL.length), undefined, 'wrongFile'],
	])('%s leaves no file, and a retry works', async (_, body, ending, reason) => {
		serve(body, ending);
		const error = await download().catch((thrown) => thrown);
		expect([error instanceof Error, error.reason]).toEqual([true, reason]);
		expect(storedFiles()).toEqual([]);

		serve(MODEL);
		await download();
		expect(await summarizer.isModelReady()).toBe(true);
	});

	test('does not start without the space for it', async () => {
		readModelSource.mockResolvedValue({ ...SOURCE, bytes: Paths.availableDiskSpace + 1 });
		await expect(download()).rejects.toMatchObject({ reason: 'noSpace' });
		expect(File.downloadFileAsync).not.toHaveBeenCalled();
	});

	test('a cancel leaves no file', async () => {
		const controller = new AbortController();
		serve('GGUF an', (signal) => signal.aborted && Promise.reject(new Error('Aborted')));
		await expect(download(() => controller.abort(), controller)).rejects.toThrow('Aborted');
		expect(storedFiles()).toEqual([]);
	});

	test('what a kill leaves is never taken for the model, and goes at the next launch', async () => {
		serve('GGUF an', () => new Promise(() => {}));
		await new Promise((onProgress) => download(onProgress));
		expect(storedFiles()).toHaveLength(1);
		expect(await summarizer.isModelReady()).toBe(false);
		sweepAtLaunch();
		expect(storedFiles()).toEqual([]);
	});

	test('it outlives the sweep that Delete all makes meanwhile', async () => {
		sweepCachedFiles();
		serve(MODEL, sweepCachedFiles);
		await download();
		expect(await summarizer.isModelReady()).toBe(true);
	});

	test('a model that the app no longer uses is removed', async () => {
		await download();
		readModelSource.mockResolvedValue({ ...SOURCE, name: 'newer' });
		expect(await summarizer.isModelReady()).toBe(false);
		expect(storedFiles()).toEqual([]);
	});
});

describe('generating with llama.rn', () => {
	const prompt = { messages: [{ role: 'user', content: 'Facts' }], schema: { type: 'object' } };
	// The flags are those that llama.rn's cpp/jsi/JSICompletion.h sets.
	const CLEAN = { text: '{}', stopped_eos: true, interrupted: false, truncated: false };
	const native = {};

	const generate = (onText = () => {}, { signal } = new AbortController()) =>
		summarizer.generate(prompt, signal, onText);

	beforeAll(async () => {
		const { NativeModules } = require('react-native');
		require('llama.rn');
		await NativeModules.RNLlama.install();
		// llama.rn takes these off the global object once it has bound them.
		for (const name of [
			'InitContext',
			'GetFormattedChat',
			'Completion',
			'StopCompletion',
			'ReleaseContext',
		]) {
			native[name] = global[`llama${name}`];
		}
	});

	beforeEach(async () => {
		jest.clearAllMocks();
		native.GetFormattedChat.mockResolvedValue({ prompt: 'Facts' });
		native.Completion.mockImplementation(async (_, __, onToken) => {
			onToken({ token: '{}' });
			return CLEAN;
		});
		await download();
	});

	test('passes the file, the limits and the schema, streams the reply and frees the model', async () => {
		const onText = jest.fn();
		expect(await generate(onText)).toBe('{}');
		expect(onText).toHaveBeenCalledWith('{}');
		expect(native.InitContext.mock.calls[0][1]).toMatchObject({
			model: expect.stringMatching(/^\/.*tiny\.gguf$/),
			n_ctx: 8192,
			n_parallel: 1,
		});
		expect(native.Completion.mock.calls[0][1]).toMatchObject({
			json_schema: JSON.stringify(prompt.schema),
			enable_thinking: false,
			n_predict: 800,
		});
		expect(native.ReleaseContext).toHaveBeenCalledTimes(1);
	});

	test.each([
		['the token limit or a failed decode', { stopped_eos: false }],
		['an interruption', { interrupted: true }],
		['a truncated prompt', { truncated: true }],
	])('%s resolves in the engine, but is a failure here', async (_, flags) => {
		native.Completion.mockResolvedValue({ ...CLEAN, ...flags });
		await expect(generate()).rejects.toThrow('did not finish');
		expect(native.ReleaseContext).toHaveBeenCalledTimes(1);
	});

	test('cancel stops the engine, but never once it is released', async () => {
		native.Completion.mockImplementation(async (_, __, onToken) => {
			onToken({ token: '{' });
			return { ...CLEAN, interrupted: native.StopCompletion.mock.calls.length > 0 };
		});
		await expect(generate(summarizer.cancel)).rejects.toThrow('did not finish');

		native.StopCompletion.mockClear();
		await generate();
		summarizer.cancel();
		expect(native.StopCompletion).not.toHaveBeenCalled();
	});

	test('a cancel while the model loads frees it without running it', async () => {
		const controller = new AbortController();
		const load = native.InitContext.getMockImplementation();
		native.InitContext.mockImplementationOnce((...options) => {
			controller.abort();
			return load(...options);
		});
		await expect(generate(undefined, controller)).rejects.toThrow('Cancelled');
		expect(native.Completion).not.toHaveBeenCalled();
		expect(native.ReleaseContext).toHaveBeenCalledTimes(1);
	});

	test('a model that fails to load does not block the next try', async () => {
		native.InitContext.mockRejectedValueOnce(new Error('Failed to load model'));
		await expect(generate()).rejects.toThrow('Failed to load');
		expect(await generate()).toBe('{}');
	});
});
