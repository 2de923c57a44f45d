import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { DayCare } from '@/components/care/DayCare';
import { DayDoses } from '@/components/doses/DayDoses';
import { DaySymptoms } from '@/components/symptoms/DaySymptoms';
import { AddButton } from '@/components/ui/button';
import { Loading } from '@/components/ui/empty-state';
import { lazyComponent } from '@/components/ui/lazy';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { shiftDay, weekdayOf } from '@/lib/days';
import { capitalised } from '@/lib/format';
import { oldestFirst } from '@/lib/journal/entries';
import { isRealDay } from '@/schemas/realDay';
import { announce } from '@/services/screenReader';
import { DayEntry } from './DayEntry';
import { DraftRows } from './DraftRows';
import { LazyEntrySheet } from './LazyEntrySheet';

const QuestionSheet = lazyComponent(() => import('@/components/care/QuestionSheet'));

function DayPage({ day }) {
	const { t, format, today } = useWording();
	const entries = useRecords('journalEntries', { from: day, to: day });
	const [editing, edit] = useState(null);
	const [questionText, ask] = useState(null);

	function step(count) {
		const next = shiftDay(day, count);
		router.setParams({ day: next });
		announce(format.fullDay(next));
	}

	return (
		<Screen title={format.day(day)}>
			{/* Inset, so that Previous day is not right under Back. */}
			<View className="mx-14 mb-2 rounded-lg bg-card">
				<Stepper
					previousLabel={t('common.previousDay')}
					nextLabel={t('common.nextDay')}
					hasNext={day < today}
					onStep={step}
				>
					<Text variant="strong">{capitalised(format.weekday(weekdayOf(day)))}</Text>
				</Stepper>
			</View>
			<ScreenScroll key={day}>
				<DraftRows day={day} onEdit={edit} />
				{!entries && <Loading />}
				{entries?.length === 0 && <Notice icon="book-open" text={t('journal.day.empty')} />}
				{oldestFirst(entries ?? []).map((entry) => (
					<DayEntry key={entry.id} entry={entry} onEdit={edit} onAsk={ask} />
				))}
				<DayDoses day={day} />
				<DaySymptoms day={day} />
				<DayCare day={day} />
			</ScreenScroll>
			{day <= today && <AddButton label={t('journal.day.add')} onPress={() => edit({ day })} />}
			{editing && <LazyEntrySheet {...editing} onClose={() => edit(null)} />}
			{questionText && <QuestionSheet initialText={questionText} onClose={() => ask(null)} />}
		</Screen>
	);
}

/** What happened on one day: its entries, doses, symptoms and care. */
export default function DayScreen() {
	const { day } = useLocalSearchParams();
	return isRealDay(day) ? <DayPage day={day} /> : <Redirect href="/journal" />;
}
