import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { WordingContext } from '@/hooks/useWording';
import { useLanguage } from '@/store/language';

/** Follows the language and the day once for all: useTranslation is too slow to call in each row. */
export function WordingProvider({ children }) {
	const { t } = useTranslation();
	const format = useLanguage((state) => state.format);
	const today = useToday();
	const wording = useMemo(() => ({ t, format, today }), [t, format, today]);
	return <WordingContext value={wording}>{children}</WordingContext>;
}
