import { problem } from './problem';
import * as z from './zod';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACED_THOUSANDS = /^[+-]?\d{1,3}(\s\d{3})+([.,]\d+)?$/;
const MAYBE_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

function parse(typed, decimalMark) {
	let text = typed.trim().replace('−', '-');
	if (text === '') return { value: undefined };
	if (SPACED_THOUSANDS.test(text)) text = text.replace(/\s/g, '');
	if (!DECIMAL.test(text)) return { error: problem('errors.notNumber') };

	const mark = MAYBE_THOUSANDS.exec(text)?.[1];
	if (mark && mark !== decimalMark) {
		const readings = { whole: text.replace(mark, ''), decimal: text.replace(mark, decimalMark) };
		return { error: problem('errors.ambiguousNumber', { typed: text, ...readings }) };
	}
	return { value: Number(text.replace(',', '.')) };
}

/**
 * Reads what a person typed, with a comma or a point, into `schema`. Empty is undefined, not zero.
 * `decimalMark` is the language's own: with the other one, `1.000` could be read two ways.
 */
export const typedNumber = (schema, decimalMark) =>
	z.pipe(
		z.transform((typed, context) => {
			const { value, error } = parse(typed ?? '', decimalMark);
			if (error) context.issues.push({ code: 'custom', message: error, input: typed });
			return value;
		}),
		schema,
	);
