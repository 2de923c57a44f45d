import { isInUse } from '@/lib/medicines/steps';
import { namedAs } from '@/lib/records';
import { confirm } from '@/store/overlays';

/** Resolves true unless another medicine in use has this name and the user backs out. */
export async function confirmNamesake({ id, name }, medicines, { t, today }) {
	const others = medicines.filter((other) => other.id !== id && isInUse(other, today));
	if (!namedAs(others, name)) return true;
	return confirm({
		title: t('medicines.namesake.title', { name }),
		message: t('medicines.namesake.message'),
		confirmLabel: t('medicines.namesake.confirm'),
	});
}
