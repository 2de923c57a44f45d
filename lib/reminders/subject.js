// A reminder names its doses by day, slot and medicine: a change of plan may replace their ids.
const keyOf = ({ day, slot, medicineId }) => `${day} ${slot} ${medicineId}`;

export const subjectOf = (doses) => doses.map(keyOf).sort();

/** The range of days that holds a subject's doses. */
export const subjectDays = (subject) => ({
	from: subject[0].slice(0, 10),
	to: subject.at(-1).slice(0, 10),
});

export const subjectDoses = (subject, doses) =>
	doses.filter((dose) => subject.includes(keyOf(dose)));
