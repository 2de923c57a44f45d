import { useEffect, useState } from 'react';

import { useWording } from '@/hooks/useWording';
import { Button } from './button';
import { Notice } from './notice';

/**
 * A component whose code loads when it is first shown; `load` imports its default export.
 * React.lazy would do, but Suspense holds content back for 300 ms after showing a fallback.
 */
export function lazyComponent(load) {
	const cache = {};
	const fetchComponent = () => load().then((module) => (cache.Component = module.default));

	return function Lazy(props) {
		const { t } = useWording();
		const [{ Component, hasFailed }, setState] = useState({ ...cache });
		useEffect(() => {
			if (Component || hasFailed) return;
			fetchComponent().then(
				(loaded) => setState({ Component: loaded }),
				(error) => {
					console.error(error);
					setState({ hasFailed: true });
				},
			);
		}, [Component, hasFailed]);

		if (Component) return <Component {...props} />;
		if (!hasFailed) return null;
		return (
			<Notice role="alert" icon="alert-circle" tone="destructive" text={t('errors.notLoaded')}>
				<Button variant="secondary" label={t('common.retry')} onPress={() => setState({})} />
			</Notice>
		);
	};
}
