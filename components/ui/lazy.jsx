import { useEffect, useState } from 'react';

import { useWording } from '@/hooks/useWording';
import { AfterPaint } from './after-paint';
import { Button } from './button';
import { Notice } from './notice';

/** `{ module, hasFailed, retry }` for a lazy component's source. */
function useModule(source) {
	const [{ module, hasFailed }, setState] = useState({ module: source.loaded() });
	useEffect(() => {
		if (module || hasFailed) return;
		source.load().then(
			(loaded) => setState({ module: loaded }),
			(error) => {
				console.error(error);
				setState({ hasFailed: true });
			},
		);
	}, [source, module, hasFailed]);
	return { module, hasFailed, retry: () => setState({}) };
}

function NotLoaded({ onRetry }) {
	const { t } = useWording();
	return (
		<Notice role="alert" icon="alert-circle" tone="destructive" text={t('errors.notLoaded')}>
			<Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
		</Notice>
	);
}

/**
 * A component whose code loads when it is first shown; `load` imports its default export.
 * React.lazy would do, but Suspense holds content back for 300 ms after showing a fallback.
 */
export function lazyComponent(load) {
	let loaded;
	const source = { loaded: () => loaded, load: () => load().then((module) => (loaded = module)) };

	function Lazy(props) {
		const { module, hasFailed, retry } = useModule(source);
		if (module) return <module.default {...props} />;
		return hasFailed ? <NotLoaded onRetry={retry} /> : null;
	}
	return Object.assign(Lazy, { source });
}

function Loader({ source }) {
	const RecordsLoader = useModule(source).module?.RecordsLoader;
	return RecordsLoader && <RecordsLoader />;
}

/**
 * Shows nothing, and readies the lazy component that is likely to be opened next: its code, and
 * the records that its module's `RecordsLoader` asks for, if it exports one.
 */
export function Preload({ component }) {
	return (
		<AfterPaint>
			<Loader source={component.source} />
		</AfterPaint>
	);
}
