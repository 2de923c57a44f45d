import { PALETTES } from '@/constants/palette';
import { madeOnText, periodText, summaryBlocks } from './text';

const { foreground, muted, separator } = PALETTES.light;

const STYLE = `
	@page { size: A4; margin: 18mm; }
	body { margin: 0; color: ${foreground}; font: 11.5pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
	h1 { margin: 0 0 2pt; font-size: 21pt; }
	h2 { margin: 14pt 0 5pt; padding-bottom: 3pt; border-bottom: 1px solid ${separator}; font-size: 13.5pt; break-after: avoid; }
	p { margin: 0 0 4pt; break-inside: avoid; }
	header { margin-bottom: 8pt; }
	.fact { display: list-item; margin-left: 14pt; }
	.aside, h2 ~ p:not(.fact) { color: ${muted}; }`;

const escaped = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const blockHtml = ({ heading, lines }) =>
	[
		'<section>',
		heading && `<h2>${escaped(heading)}</h2>`,
		...lines.map(({ text, isFact }) => `<p${isFact ? ' class="fact"' : ''}>${escaped(text)}</p>`),
		'</section>',
	].join('');

/** The summary as a page to print. All text is escaped, and the page may load nothing. */
export function summaryPage(summary, wording) {
	const { t, format } = wording;
	const title = escaped(t('common.places.summary'));
	return `<!doctype html>
<html lang="${escaped(format.locale)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
<header>
<h1>${title}</h1>
<p>${escaped(periodText(summary, wording))}</p>
<p class="aside">${escaped(madeOnText(summary, wording))} · ${escaped(summary.modelVersion)}</p>
</header>
${summaryBlocks(summary, t).map(blockHtml).join('\n')}
</body>
</html>`;
}
