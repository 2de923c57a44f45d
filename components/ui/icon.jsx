import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';

/** A Feather icon. It is decoration: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'tint', size = 22 }) {
	const colors = useColors();
	return (
		<View aria-hidden style={{ width: size, height: size }}>
			<Feather name={name} size={size} color={colors[tone]} />
		</View>
	);
}
