const LINE_BYTES = 75;

const stamp = (date) => date.toISOString().replace(/[-:]|\.\d+/g, '');

const escaped = (text) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** Long lines continue after a line break and a space, without splitting a character. */
function folded(line) {
	let text = '';
	let used = 0;
	for (const character of line) {
		const bytes = new TextEncoder().encode(character).length;
		if (used + bytes > LINE_BYTES) {
			text += '\r\n ';
			used = 1;
		}
		text += character;
		used += bytes;
	}
	return text;
}

/** One event as an iCalendar file. */
export function calendarFile({ title, location, startDate, endDate }, { uid, now }) {
	const lines = [
		'BEGIN:VCALENDAR',
		'VERSION:2.0',
		'PRODID:-//Care Tracker//EN',
		'BEGIN:VEVENT',
		`UID:${uid}`,
		`DTSTAMP:${stamp(now)}`,
		`DTSTART:${stamp(startDate)}`,
		`DTEND:${stamp(endDate)}`,
		`SUMMARY:${escaped(title)}`,
		`LOCATION:${escaped(location)}`,
		'END:VEVENT',
		'END:VCALENDAR',
	];
	return lines.map((line) => `${folded(line)}\r\n`).join('');
}
