import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { onBackground } from '@/services/appState';
import { keepingAwake } from '@/services/keepAwake';
import { showFailure } from '@/store/messages';
import { checkModel } from '@/store/modelDownload';
import { wasKilledWhileWriting, writeSummary } from '@/store/summaryWriting';

/**
 * One generation at a time, which ends with its screen. The state is empty, or has one of:
 * `share` (under way), `draft` (finished and unsaved) or `setback` (`failed` or `interrupted`).
 */
export function useSummaryWriter() {
	const [state, setState] = useState({});
	const run = useRef(null);

	useEffect(() => {
		wasKilledWhileWriting().then((was) => was && setState({ setback: 'failed' }), showFailure);
		return () => run.current?.abort();
	}, []);

	const isWriting = state.share !== undefined;
	useEffect(() => {
		// A phone stops an app that computes in the background. A browser tab may carry on.
		if (!isWriting || Platform.OS === 'web') return;
		return onBackground(() => {
			run.current.abort();
			setState({ setback: 'interrupted' });
		});
	}, [isWriting]);

	function start(range) {
		run.current?.abort();
		run.current = new AbortController();
		const { signal } = run.current;
		const show = (next) => signal.aborted || setState(next);
		show({ share: 0 });
		keepingAwake(writeSummary(range, signal, (share) => show({ share }))).then(
			(draft) => show({ draft }),
			() => {
				show({ setback: 'failed' });
				checkModel();
			},
		);
	}

	function reset() {
		run.current?.abort();
		setState({});
	}

	return { ...state, isWriting, start, reset };
}
