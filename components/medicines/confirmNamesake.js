import { isInUse } from '@/lib/medicines/steps';
import { nameKey } from '@/lib/text';
import { confirm } from '@/store/overlays';

/** Resolves true unless another medicine in use has this name and the user backs out. */
export async function confirmNamesake({ id, name }, medicines, { t, today }) {
	const isNamesake = (other) =>
		other.id !== id && isInUse(other, today) && nameKey(other.name) === nameKey(name);
	if (!medicines.some(isNamesake)) return true;
	return confirm({
		title: t('medicines.namesake.title', { name }),
		message: t('medicines.namesake.message'),
		confirmLabel: t('medicines.namesake.confirm'),
	});
}
