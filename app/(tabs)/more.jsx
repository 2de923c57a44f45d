import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useWording } from '@/hooks/useWording';

const GROUPS = [
	{
		symptoms: 'activity',
		episodes: 'flag',
		labs: 'thermometer',
		habits: 'droplet',
		steadiness: 'target',
	},
	{ patterns: 'trending-up', summary: 'file-text', paywall: 'star' },
	{ settings: 'settings' },
];

export default function MoreScreen() {
	const { t } = useWording();
	return (
		<Screen isTab title={t('common.tabs.more')}>
			<ScreenScroll>
				{GROUPS.map((group, index) => (
					<RowGroup key={index}>
						{Object.entries(group).map(([route, icon]) => (
							<Row key={route} href={`/${route}`} icon={icon} title={t(`common.places.${route}`)} />
						))}
					</RowGroup>
				))}
			</ScreenScroll>
		</Screen>
	);
}
