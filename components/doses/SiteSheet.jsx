import { Bound, FormSheet } from '@/components/ui/form';
import { useLatestDosesOf } from '@/hooks/useDoses';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { lastSites, takenDoses } from '@/lib/medicines/agenda';
import { doseTitle, lastSitesText } from '@/lib/medicines/wording';
import { siteFormSchema } from '@/schemas/medicineForms';
import { setDoseSite } from '@/store/doses';
import { showUndoable } from './answers';
import { SiteField } from './SiteField';

export default function SiteSheet({ medicine, dose, onClose }) {
	const wording = useWording();
	const form = useSchemaForm(siteFormSchema, { site: dose.site ?? null });
	const others = useLatestDosesOf(medicine).filter(({ id }) => id !== dose.id);
	const sites = lastSites(takenDoses(others));
	const save = async ({ site }) =>
		showUndoable(wording.t('doses.saved'), await setDoseSite(dose, site));

	return (
		<FormSheet title={doseTitle(medicine, dose.dose)} form={form} onSave={save} onClose={onClose}>
			<Bound
				name="site"
				input={SiteField}
				hint={sites.length ? lastSitesText(sites, wording) : undefined}
			/>
		</FormSheet>
	);
}
