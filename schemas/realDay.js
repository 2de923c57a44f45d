const DAY = /^(\d{4})-(\d\d)-(\d\d)$/;

/** Whether a text is a `yyyy-MM-dd` day that the calendar has. */
export function isRealDay(text) {
	const [, year, month, date] = DAY.exec(text) ?? [];
	return (
		year >= 1900 &&
		month >= 1 &&
		month <= 12 &&
		new Date(Date.UTC(year, month - 1, date)).getUTCDate() === +date
	);
}
