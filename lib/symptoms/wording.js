// Logs in words. `wording` is `{ t, format }`.
import { dayText } from '../format';
import { joined } from '../records';
import { lastDayOf } from './days';
import { startTime, UNIT_MINUTES } from './timing';

/** Its two largest units: "1 day 6 hours", "45 min". */
export function durationText(minutes, t) {
	const parts = {
		days: Math.floor(minutes / UNIT_MINUTES.days),
		hours: Math.floor((minutes % UNIT_MINUTES.days) / UNIT_MINUTES.hours),
		minutes: minutes % UNIT_MINUTES.hours,
	};
	const units = Object.keys(parts).filter((unit) => parts[unit] > 0);
	return (units.length ? units.slice(0, 2) : ['minutes'])
		.map((unit) => t(`symptoms.length.${unit}`, { count: parts[unit] }))
		.join(' ');
}

function lengthText(log, { t, format }) {
	const day = format.shortDay(lastDayOf(log));
	if (log.ongoing) return t('symptoms.log.ongoing', { day });
	if (log.durationMin != null) return durationText(log.durationMin, t);
	return log.lastDay && t('symptoms.log.until', { day });
}

/** "Triggers: Heat, Stress", or nothing without any. `names` is id → name. */
export const triggersText = (triggerIds, names, t) =>
	triggerIds.length > 0 &&
	t('common.labelled', {
		label: t('symptoms.overlays.triggers'),
		value: triggerIds.map((id) => names.get(id)).join(', '),
	});

/**
 * When it was, then the rest of what it holds. Some lines may be empty. Under the heading of
 * `shownDay`, a log that started on that day needs only its time.
 */
export function logLines(log, { today, shownDay, triggerNames }, wording) {
	const { t, format } = wording;
	const time = format.time(startTime(log));
	return [
		log.day === shownDay ? time : `${dayText(log.day, today, wording)}, ${time}`,
		joined(
			lengthText(log, wording),
			log.course && t(`symptoms.courses.${log.course}`),
			log.side && t(`symptoms.sides.${log.side}`),
		),
		triggersText(log.triggerIds, triggerNames, t),
		log.note,
	];
}

/** "4 Feb – 10 Feb", with years when it crosses into another. */
export function periodText({ from, to }, format) {
	const write = from.slice(0, 4) === to.slice(0, 4) ? format.shortDay : format.day;
	return from === to ? write(from) : `${write(from)} – ${write(to)}`;
}
