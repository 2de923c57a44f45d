import { calendarFile } from '../calendarFile';

test('typed text stays text, on lines of at most 75 bytes', () => {
	const now = new Date('2027-02-10T09:00Z');
	const event = {
		title: 'a;b,c\\\nEND:VEVENT',
		location: 'é'.repeat(99),
		startDate: now,
		endDate: now,
	};
	const file = calendarFile(event, { uid: 'one', now });
	const lines = file.split('\r\n');
	expect(lines).toContain('SUMMARY:a\\;b\\,c\\\\\\nEND:VEVENT');
	expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
	expect(file.replaceAll('\r\n ', '')).toContain(`LOCATION:${event.location}\r\n`);
});
