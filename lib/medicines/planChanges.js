import { daysBetween } from '@/lib/days';
import { daysApart, isSameRegimen, stepsOf } from './steps';

// The wait between a loading dose and the first regular one is not a break.
const isBreakBetween = (step, next) =>
	daysBetween(step.endDate, next.startDate) > Math.max(daysApart(step), daysApart(next));

/**
 * When a medicine started, changed and stopped, in order: `{ day, kind, dose }`, where `kind` is
 * `start`, `change` or `stop`. A stop falls on the last day of use. Planned days are included.
 */
export function planChanges(medicine) {
	const stoppedOn = medicine.active ? undefined : medicine.stoppedOn;
	const steps = stepsOf(medicine).filter((step) => !(stoppedOn < step.startDate));
	return steps.flatMap((step, index) => {
		const [previous, next] = [steps[index - 1], steps[index + 1]];
		const change = (kind, day) => ({ day, kind, dose: step.dose });
		const changes = [];
		if (!previous || isBreakBetween(previous, step)) changes.push(change('start', step.startDate));
		else if (!isSameRegimen(previous, step)) changes.push(change('change', step.startDate));

		const [lastDay] = [step.endDate, stoppedOn].filter(Boolean).sort();
		if (next ? isBreakBetween(step, next) : lastDay) changes.push(change('stop', lastDay));
		return changes;
	});
}
