import { useColors } from '@/hooks/useColors';
import { Path, Svg } from './svg';

// Marks on the first and last day reach a little past the plot's sides.
const BLEED = 6;

/** Draws `paths` in order. Each is `{ d, fill, stroke, ...other Path props }`, coloured by token. */
export function Drawing({ width, height, paths }) {
	const colors = useColors();
	const fullWidth = width + 2 * BLEED;
	return (
		<Svg
			width={fullWidth}
			height={height}
			viewBox={`${-BLEED} 0 ${fullWidth} ${height}`}
			style={{ marginLeft: -BLEED, marginRight: -BLEED }}
		>
			{paths
				.filter(({ d }) => d)
				.map(({ fill, stroke, ...path }, index) => (
					<Path key={index} fill={colors[fill] ?? 'none'} stroke={colors[stroke]} {...path} />
				))}
		</Svg>
	);
}
