import { sortedBy } from '../lists';

const isOpen = ({ status }) => status === 'open';

/** Open questions in the order that they were added; answered ones with the latest first. */
export function questionSections(questions) {
	const answered = questions.filter((question) => !isOpen(question));
	return [
		{ name: 'open', records: questions.filter(isOpen) },
		{ name: 'answered', records: sortedBy(answered, ({ updatedAt = '' }) => updatedAt).reverse() },
	];
}

export const isLinkedTo = (question, appointment) =>
	Boolean(appointment) && question.appointmentId === appointment.id;

/** What an appointment can take: its own questions, and open ones that no coming visit has. */
export const linkableQuestions = (questions, appointment, coming) =>
	questions.filter(
		(question) =>
			isLinkedTo(question, appointment) ||
			(isOpen(question) && !coming.some((other) => isLinkedTo(question, other))),
	);

/**
 * The questions whose link changes when `appointment` is saved with `chosenIds`, as they are to be
 * stored. A cancelled appointment lets go of its open questions.
 */
export function relinkedQuestions(questions, appointment, chosenIds) {
	const isCancelled = appointment.status === 'cancelled';
	return questions.flatMap((question) => {
		const belongs = chosenIds.includes(question.id) && !(isCancelled && isOpen(question));
		if (belongs === isLinkedTo(question, appointment)) return [];
		return { ...question, appointmentId: belongs ? appointment.id : undefined };
	});
}
