import { createQueue } from '../queue';

test('a task starts only when the one before it has ended, even in failure', async () => {
	const enqueue = createQueue();
	const steps = [];
	const failing = enqueue(async () => {
		await Promise.resolve();
		steps.push('first');
		throw new Error('full');
	});
	const next = enqueue(() => steps.push('second'));

	await expect(failing).rejects.toThrow('full');
	await expect(next).resolves.toBe(2);
	expect(steps).toEqual(['first', 'second']);
});
