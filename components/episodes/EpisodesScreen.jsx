import { RecordTabs } from '@/components/records/RecordTabs';
import { lazyComponent } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/useWording';
import { byName } from '@/lib/records';
import { currentFirst } from '@/lib/spans';
import { EpisodeRow } from './EpisodeRow';
import { StayRow } from './StayRow';

const spanSections = (spans) => [{ records: currentFirst(spans) }];

const TypeRow = ({ record, onPress }) => <Row icon="tag" title={record.name} onPress={onPress} />;

const KINDS = [
	{
		collection: 'episodes',
		strings: 'episodes.episode',
		icon: 'flag',
		sections: spanSections,
		Row: EpisodeRow,
		Sheet: lazyComponent(() => import('./EpisodeSheet')),
	},
	{
		collection: 'hospitalStays',
		strings: 'episodes.stay',
		icon: 'home',
		sections: spanSections,
		Row: StayRow,
		Sheet: lazyComponent(() => import('./StaySheet')),
	},
	{
		collection: 'episodeTypes',
		strings: 'episodes.type',
		icon: 'tag',
		sections: (types) => [{ records: byName(types) }],
		Row: TypeRow,
		Sheet: lazyComponent(() => import('./EpisodeTypeSheet')),
	},
];

export default function EpisodesScreen() {
	const { t } = useWording();
	const title = t('common.places.episodes');
	return (
		<Screen title={title}>
			<RecordTabs label={title} kinds={KINDS} />
		</Screen>
	);
}
