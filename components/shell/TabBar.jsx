import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';

const TABS = [
	{ route: 'index', href: '/', name: 'today', icon: 'sun' },
	{ route: 'journal', href: '/journal', name: 'journal', icon: 'book-open' },
	{ route: 'medicines', href: '/medicines', name: 'medicines', icon: 'plus-square' },
	{ route: 'care', href: '/care', name: 'care', icon: 'users' },
	{ route: 'more', href: '/more', name: 'more', icon: 'grid' },
];

const CURRENT = Platform.OS === 'web' ? { 'aria-current': 'page' } : { 'aria-selected': true };

export function TabBar({ state, insets }) {
	const { t } = useWording();
	return (
		<View
			role="navigation"
			className="flex-row border-t border-separator bg-card"
			style={{ paddingBottom: insets.bottom }}
		>
			{TABS.map(({ route, href, name, icon }) => {
				const isCurrent = state.routes[state.index].name === route;
				const tone = isCurrent ? 'tint' : 'muted';
				const label = t(`common.tabs.${name}`);
				return (
					// Five labels cannot grow in one row, so iOS shows a large one on a long touch instead.
					<Tap
						key={route}
						href={href}
						aria-label={label}
						accessibilityShowsLargeContentViewer
						accessibilityLargeContentTitle={label}
						className="min-h-14 grow items-center gap-0.5 pb-1"
						{...(isCurrent && CURRENT)}
					>
						<View className={isCurrent ? 'mb-1 h-0.5 w-8 bg-tint' : 'mb-1 h-0.5'} />
						<Icon name={icon} tone={tone} size={24} />
						<Text
							tone={tone}
							allowFontScaling={false}
							className="text-[13px] font-medium leading-[18px]"
						>
							{label}
						</Text>
					</Tap>
				);
			})}
		</View>
	);
}
