import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useWording } from '@/hooks/useDoses';
import { updateDevice } from '@/store/profile';
import { answerAndReport } from './answers';

export function CatchUpCard({ entries, isWholeDayMissed, onReview }) {
	const { t, format, today } = useWording();
	const doses = entries.map(({ dose }) => dose);
	const count = doses.length;
	const days = [...new Set([doses[0].day, doses[count - 1].day])].map(format.shortDay).join(' – ');
	const advice = isWholeDayMissed ? t('doses.catchUp.advice') : '';

	function answerAll(status) {
		const result = t(`doses.catchUp.${status}`, { count });
		const text = status === 'missed' ? `${result} ${advice}`.trim() : result;
		return answerAndReport(doses, status, text, { onTime: true });
	}

	const choices = [
		[t('doses.catchUp.all', { count }), () => answerAll('taken')],
		[t('doses.catchUp.none', { count }), () => answerAll('missed')],
		[t('doses.catchUp.byDay'), onReview],
		[t('common.later'), () => updateDevice({ catchUpPutOffOn: today })],
	];
	return (
		<Notice
			icon="help-circle"
			title={t('doses.catchUp.title', { count })}
			text={`${days}\n${advice}`.trim()}
		>
			{choices.map(([label, onPress]) => (
				<Button
					key={label}
					variant="secondary"
					className="grow px-3"
					label={label}
					onPress={onPress}
				/>
			))}
		</Notice>
	);
}
