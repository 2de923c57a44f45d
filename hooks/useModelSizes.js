import { useEffect, useState } from 'react';

import { readModelSource } from '@/services/summarizer/modelSource';
import { showFailure } from '@/store/messages';
import { useWording } from './useWording';

const GIGABYTE = 1e9;
const MEGABYTE = 1e6;

/** The model's download `size` and its `memory` need, in words; null until the setting is read. */
export function useModelSizes() {
	const { t, format } = useWording();
	const [source, setSource] = useState(null);
	useEffect(() => {
		readModelSource().then(setSource, showFailure);
	}, []);

	const write = (bytes) =>
		bytes >= GIGABYTE
			? t('summary.gigabytes', { amount: format.number(bytes / GIGABYTE, 1) })
			: t('summary.megabytes', { amount: format.number(Math.ceil(bytes / MEGABYTE)) });
	return source && { size: write(source.bytes), memory: write(source.memoryBytes) };
}
