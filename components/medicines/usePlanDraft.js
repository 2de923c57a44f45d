import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { shiftDay } from '@/lib/days';
import { isAnswered } from '@/lib/medicines/doseStatus';
import { newMedicine, planEdit } from '@/lib/medicines/revisePlan';
import { planSlots, slotFinder } from '@/lib/medicines/slots';
import { planFormSchema } from '@/schemas/medicineForms';

/** What the form's `entered` steps would do if saved now. `doses` are the latest scheduled. */
export function usePlanDraft(medicine, doses) {
	const { format } = useWording();
	const now = useNow();

	/** The checked `steps` with their `planEdit`, or null while they have errors. */
	function draftOf(entered) {
		// The dates are known before an amount has been typed.
		const { data: steps } = planFormSchema(format.decimalMark()).safeParse(
			entered.map((step) => ({ ...step, dose: step.dose?.trim() || '…' })),
		);
		if (!steps) return null;
		if (!medicine) return { steps, edited: newMedicine({ steps }, now), kept: [] };
		return { steps, ...planEdit(medicine, { steps }, doses, now) };
	}

	/**
	 * The day for a step that follows these, if the last ends on `endDate`: that of the dose which
	 * would have come next. Any earlier, and two injections could fall on consecutive days.
	 */
	function startAfter(entered, endDate) {
		const dayAfter = shiftDay(endDate, 1);
		const endless = draftOf([...entered.slice(0, -1), { ...entered.at(-1), endDate: null }]);
		if (!endless) return dayAfter;
		const isDone = slotFinder(endless.kept.filter(isAnswered));
		for (const place of planSlots(endless.edited, dayAfter, endless.kept, now))
			if (!isDone(place)) return place.day;
		return dayAfter;
	}

	return { draftOf, startAfter };
}
