import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from './files';

// A4 in points. iOS takes its margins from here, and Android from the page's own style.
const PAGE = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 51, left: 51 } };

/** The file stays in expo-print's folder until the next sweep. */
export async function sharePdf({ name, html }) {
	const printed = new File((await printToFileAsync({ html, ...PAGE })).uri);
	const named = new File(printed.parentDirectory, name);
	await printed.move(named, { overwrite: true });
	await shareFile(named.uri, 'application/pdf');
}
