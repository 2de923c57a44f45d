import { PortalHost } from '@rn-primitives/portal';
import { vars } from 'nativewind';
import { use, useId, useState } from 'react';
import { Platform, View } from 'react-native';

import { PALETTES } from '@/constants/palette';
import { SchemeContext } from '@/hooks/useColors';
import { useConcealment } from '@/hooks/useConcealment';
import { noteTouch } from '@/store/messages';
import { useOverlays } from '@/store/overlays';
import { lazyComponent } from './lazy';

const ConfirmDialog = lazyComponent(() => import('./confirm-dialog'));
const LockScreen = lazyComponent(() => import('@/components/lock/LockScreen'));

const variablesOf = (palette) =>
	vars(
		Object.fromEntries(Object.entries(palette).map(([token, colour]) => [`--${token}`, colour])),
	);
const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

const CONCEALED = { opacity: 0 };

/**
 * The base of each window, the app's or a sheet's: it sets the colours and hosts confirmations.
 * Under the app lock its children stay mounted, so that what was typed survives.
 */
export function Layer({ isTopmost, children }) {
	const hostName = useId();
	const [container, setContainer] = useState(null);
	const question = useOverlays((overlays) => overlays.question);
	const { isConcealed, isLocked } = useConcealment();
	const isAsking = isTopmost && Boolean(question) && !isConcealed;
	return (
		<View
			ref={setContainer}
			style={VARIABLES[use(SchemeContext)]}
			className="flex-1 bg-background"
			onTouchStart={noteTouch}
		>
			<View
				collapsable={false}
				// Only in a browser does the dialog hide what is behind it from the screen reader.
				aria-hidden={isConcealed || (isAsking && Platform.OS !== 'web')}
				style={isConcealed ? CONCEALED : undefined}
				className="w-full max-w-[600px] flex-1 self-center"
			>
				{children}
			</View>
			{isTopmost && isLocked && <LockScreen />}
			{isAsking && <ConfirmDialog question={question} hostName={hostName} container={container} />}
			<PortalHost name={hostName} />
		</View>
	);
}
