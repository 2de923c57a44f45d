let source;

/** The setting is served beside the page, so that whoever hosts the app can name a mirror. */
export async function readModelSource() {
	source ??= await (await fetch('/model.json')).json();
	return source;
}
