import { RecordTabs } from '@/components/records/RecordTabs';
import { lazyComponent } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/useWording';
import { appointmentSections } from '@/lib/care/appointments';
import { questionSections } from '@/lib/care/questions';
import { byName } from '@/lib/records';
import { AppointmentRow } from './AppointmentRow';
import { DoctorRow } from './DoctorRow';
import { QuestionRow } from './QuestionRow';

const KINDS = [
	{
		collection: 'appointments',
		strings: 'care.appointment',
		icon: 'calendar',
		sections: appointmentSections,
		Row: AppointmentRow,
		Sheet: lazyComponent(() => import('./AppointmentSheet')),
	},
	{
		collection: 'questions',
		strings: 'care.question',
		icon: 'help-circle',
		sections: questionSections,
		Row: QuestionRow,
		Sheet: lazyComponent(() => import('./QuestionSheet')),
	},
	{
		collection: 'doctors',
		strings: 'care.doctor',
		icon: 'user',
		sections: (doctors) => [{ records: byName(doctors) }],
		Row: DoctorRow,
		Sheet: lazyComponent(() => import('./DoctorSheet')),
	},
];

export default function CareScreen() {
	const { t } = useWording();
	const title = t('common.tabs.care');
	return (
		<Screen isTab title={title}>
			<RecordTabs
				label={title}
				kinds={KINDS}
				header={<Row href="/labs" icon="thermometer" title={t('common.places.labs')} />}
			/>
		</Screen>
	);
}
