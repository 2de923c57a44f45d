/** Opens the browser's print dialog, which can save a PDF. expo-print would print the app instead. */
export function sharePdf({ html }) {
	const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
	frame.sandbox = 'allow-same-origin allow-modals';
	return new Promise((resolve) => {
		frame.onload = () => {
			frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
			frame.contentWindow.print();
			resolve();
		};
		document.body.append(frame);
	});
}
