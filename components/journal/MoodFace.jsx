import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';

const TONES = { 1: 'series2', 2: 'series2', 3: 'muted', 4: 'series1', 5: 'series1' };

/** A line for 3. Otherwise the top or bottom of a ring, filled in for the strongest moods. */
function Mouth({ mood, size, stroke, color }) {
	const width = size * 0.5;
	if (mood === 3) {
		const line = { top: size * 0.62, width: width * 0.85, height: stroke, borderRadius: stroke };
		return <View style={{ position: 'absolute', backgroundColor: color, ...line }} />;
	}
	const isOpen = mood === 1 || mood === 5;
	const height = width * (isOpen ? 0.5 : 0.36);
	const top = mood > 3 ? size * 0.79 - height : size * (isOpen ? 0.51 : 0.56);
	return (
		<View style={{ position: 'absolute', top, width, height, overflow: 'hidden' }}>
			<View
				style={{
					position: 'absolute',
					top: mood > 3 ? height - width : 0,
					width,
					height: width,
					borderRadius: width / 2,
					...(isOpen ? { backgroundColor: color } : { borderWidth: stroke, borderColor: color }),
				}}
			/>
		</View>
	);
}

/**
 * A mood from 1 to 5, told by the shape of its mouth. It is made of plain views: emoji differ from
 * phone to phone, and SVG would add a library to Today's first load.
 */
export function MoodFace({ mood, size, tone = TONES[mood] }) {
	const color = useColors()[tone];
	const stroke = size < 32 ? 2 : 3;
	const eye = {
		position: 'absolute',
		top: size * 0.29,
		width: stroke * 1.6,
		height: stroke * 1.6,
		borderRadius: stroke,
		backgroundColor: color,
	};
	const outline = { borderWidth: stroke, borderColor: color, borderRadius: size / 2 };
	return (
		<View aria-hidden style={{ width: size, height: size, alignItems: 'center' }}>
			<View style={{ width: size, height: size, ...outline }} />
			<View style={{ ...eye, left: size * 0.28 }} />
			<View style={{ ...eye, right: size * 0.28 }} />
			<Mouth mood={mood} size={size} stroke={stroke} color={color} />
		</View>
	);
}
