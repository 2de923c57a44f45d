import { use, useEffect, useRef } from 'react';
import { FormProvider, useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { readProblem } from '@/schemas/problem';
import { confirm } from '@/store/overlays';
import { Button } from './button';
import { RevealContext, Sheet } from './sheet';

/** The form rechecks only the field that changed, but a new start can mend an error on the end. */
function RecheckAll({ form: { control, trigger } }) {
	const { isSubmitted } = useFormState({ control });
	const values = useWatch({ control });
	useEffect(() => {
		if (isSubmitted) trigger();
	}, [values, isSubmitted, trigger]);
	return null;
}

/**
 * A sheet around a `useSchemaForm`. It closes once `onSave(values)` or `onDelete()` resolves, unless
 * with false. A failure keeps it open with what was typed. Closing a changed form asks first, and
 * so does one that `startsUnsaved`, such as a measured result.
 */
export function FormSheet({
	title,
	form,
	onSave,
	onDelete,
	deleteLabel,
	startsUnsaved,
	onClose,
	children,
}) {
	const { t } = useWording();
	const { isDirty } = useFormState({ control: form.control });

	async function closeAfter(action) {
		const isDone = (await action) !== false;
		if (isDone) onClose();
		return isDone;
	}

	async function save() {
		let saving = false;
		await form.handleSubmit((values) => void (saving = onSave(values)))();
		return closeAfter(saving);
	}

	function close() {
		if (!isDirty && !startsUnsaved) return onClose();
		confirm({
			title: t('common.discardTitle'),
			message: t('common.discardMessage'),
			confirmLabel: t('common.discard'),
			cancelLabel: t('common.keepEditing'),
			destructive: true,
		}).then((isConfirmed) => isConfirmed && onClose());
	}

	return (
		<Sheet title={title} onClose={close} onSave={save}>
			<FormProvider {...form}>{children}</FormProvider>
			<RecheckAll form={form} />
			{onDelete && (
				<Button
					variant="danger"
					icon="trash-2"
					label={deleteLabel ?? t('common.delete')}
					onPress={() => closeAfter(onDelete())}
				/>
			)}
		</Sheet>
	);
}

/** Ties an input (`value`, `onChange`, `error`) to the form's field `name`. Empty is null or ''. */
export function Bound({ name, input: Input, ...props }) {
	const { t } = useWording();
	const { field, fieldState } = useController({ name });
	const { ref: register, value, onChange } = field;
	const reveal = use(RevealContext);
	const frame = useRef(null);
	// The form "focuses" its first error, which here means scrolling to it.
	useEffect(() => {
		register({ focus: () => reveal(frame.current) });
	}, [register, reveal]);

	const problem = fieldState.error?.root ?? fieldState.error;
	const error = problem && t(...readProblem(problem.message ?? problem.find?.(Boolean)?.message));
	return (
		<View ref={frame} collapsable={false}>
			<Input value={value} onChange={onChange} error={error} {...props} />
		</View>
	);
}
