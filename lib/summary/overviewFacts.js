import { meanOf } from '@/lib/charts/periods';
import { amountText, totalOf } from '@/lib/habits';
import { dailyLevels, trendPoints } from '@/lib/journal/trends';
import { groupInto, indexById, sortedBy } from '@/lib/lists';
import { joined } from '@/lib/records';
import { volumeText } from '@/lib/volume';
import { clipped } from './lines';

function journalFacts({ journalEntries }, { t, format }) {
	if (!journalEntries.length) return [];
	const levels = dailyLevels(journalEntries);
	const averages = ['mood', 'fatigue'].map((measure) => {
		const values = trendPoints(levels, measure).map(({ value }) => value);
		const average = values.length > 0 && format.number(meanOf(values), 1);
		return average && t(`summary.facts.${measure}`, { average });
	});
	return [joined(t('summary.facts.journal', { count: journalEntries.length }), ...averages)];
}

function habitFacts({ habits, habitLogs, profile }, { t, format }) {
	const logsOf = groupInto(habitLogs, ({ habitId }) => habitId);
	return habits
		.filter(({ id }) => logsOf.has(id))
		.map(({ id, name, unit, isHydration }) => {
			const logs = logsOf.get(id);
			const count = new Set(logs.map(({ date }) => date)).size;
			const mean = totalOf(logs) / count;
			return t('summary.facts.habit', {
				name: isHydration ? t('summary.facts.hydration') : name,
				amount: isHydration
					? volumeText(mean, profile.unitVolume, format)
					: amountText(Math.round(10 * mean) / 10, { unit }, format),
				count,
			});
		});
}

/** Scores are only comparable for the same hand and exercise. */
const steadinessFacts = ({ steadinessSessions }, { t }) =>
	[...groupInto(steadinessSessions, ({ mode, hand }) => mode + hand).values()].map((sessions) =>
		t('summary.facts.steadiness', {
			hand: t(`summary.facts.hands.${sessions[0].hand}`),
			mode: t(`summary.facts.modes.${sessions[0].mode}`),
			score: Math.round(meanOf(sessions.map(({ score }) => score))),
			count: sessions.length,
		}),
	);

function appointmentFacts({ appointments, doctors, range }, { t, format }) {
	const doctorsById = indexById(doctors);
	const held = appointments.filter(
		({ day, status }) => status !== 'cancelled' && day >= range.from && day <= range.to,
	);
	return sortedBy(held, ({ at }) => at, { descending: true }).map((appointment) => {
		const doctor = doctorsById.get(appointment.doctorId);
		return joined(
			t('summary.facts.appointment', { day: format.day(appointment.day) }),
			doctor?.name,
			doctor?.specialty,
			clipped(appointment.outcomeNote),
		);
	});
}

export const overviewFacts = (records, wording) =>
	[journalFacts, habitFacts, steadinessFacts, appointmentFacts].flatMap((factsOf) =>
		factsOf(records, wording),
	);
