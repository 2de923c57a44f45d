// A summary is stored as plain text: blocks between blank lines, and a heading over each list.
import { dayOf } from '@/lib/days';
import { spanText } from '@/lib/spans';
import { linesWithin } from './lines';

const BULLET = '• ';

// Six sections of this size stay within the record's limit.
const SECTION_CHARACTERS = 45_000;

export const periodText = ({ rangeStart, rangeEnd }, wording) =>
	spanText({ day: rangeStart, lastDay: rangeEnd }, wording);

export const madeOnText = ({ createdAt }, { t, format }) =>
	t('summary.madeOn', { day: format.day(dayOf(createdAt)) });

function sectionText({ key, heading, lines, note }, t) {
	const kept = linesWithin(lines, SECTION_CHARACTERS, (line) => line.length + BULLET.length + 1);
	const facts = lines.length ? [...kept] : [t(`summary.nothing.${key}`)];
	if (kept.length < lines.length) {
		facts.push(t('summary.facts.more', { more: lines.length - kept.length }));
	}
	return [heading, ...facts.map((fact) => BULLET + fact), note && t('summary.modelNote', { note })]
		.filter(Boolean)
		.join('\n');
}

export const summaryText = (sections, t) =>
	[t('summary.notice'), ...sections.map((section) => sectionText(section, t))].join('\n\n');

/** An imported summary may lack the notice, and an older one have it in another language. */
const textWithNotice = ({ text }, t) =>
	text.includes(t('summary.notice')) ? text : `${t('summary.notice')}\n\n${text}`;

/** Any summary's text as blocks of `{ heading, lines }`, where a line is `{ text, isFact }`. */
export function summaryBlocks(summary, t) {
	return textWithNotice(summary, t)
		.trim()
		.split(/\n\s*\n/)
		.map((block) => {
			const lines = block.split('\n').map((line) => {
				const isFact = line.startsWith(BULLET);
				return { text: isFact ? line.slice(BULLET.length) : line, isFact };
			});
			const hasHeading = !lines[0].isFact && lines[1]?.isFact;
			return hasHeading ? { heading: lines[0].text, lines: lines.slice(1) } : { lines };
		});
}

export const shareableText = (summary, wording) =>
	[
		`${wording.t('common.places.summary')}\n${periodText(summary, wording)}`,
		`${textWithNotice(summary, wording.t)}\n`,
	].join('\n\n');
