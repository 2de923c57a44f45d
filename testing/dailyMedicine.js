/** A medicine with only the first format's fields: 10 mg at 08:00, unless `fields` say otherwise. */
const dailyMedicine = (id, fields) => ({
	id,
	name: id,
	dose: '10 mg',
	form: 'tablet',
	scheduleType: 'daily',
	times: ['08:00'],
	weekdays: [],
	startDate: '2027-02-01',
	remindersOn: true,
	active: true,
	...fields,
});

module.exports = { dailyMedicine };
