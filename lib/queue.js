/** Makes `enqueue(task)`, which runs tasks one at a time. A task that fails holds up no other. */
export function createQueue() {
	let last = Promise.resolve();
	return (task) => {
		const result = last.then(task);
		last = result.catch(() => {});
		return result;
	};
}
