// Volumes are stored in ml. `unit` is the profile's `unitVolume`.
const ML_PER_UNIT = { ml: 1, oz: 29.57 };

/** The amount as it is shown: whole ml, or oz to one decimal. */
export function fromMl(ml, unit) {
	const steps = unit === 'oz' ? 10 : 1;
	return Math.round((ml / ML_PER_UNIT[unit]) * steps) / steps;
}

export const toMl = (amount, unit) => Math.round(amount * ML_PER_UNIT[unit]);

/** Such as "1,250 ml" or "8.5 oz". */
export const volumeText = (ml, unit, format) => `${format.number(fromMl(ml, unit))} ${unit}`;
