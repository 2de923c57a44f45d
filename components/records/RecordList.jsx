import { useState } from 'react';

import { AddButton, Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenList } from '@/components/ui/screen';
import { useWording } from '@/hooks/useWording';

const itemsOf = (sections) =>
	sections.flatMap(({ name, records }) =>
		name && records.length ? [{ id: `section:${name}`, section: name }, ...records] : records,
	);

/**
 * The cards of one plain record type, with its empty state, its add button and its sheet.
 *
 * @param kind `{ strings, icon, Row, Sheet }`. `Row` gets `record` and `onPress`; `Sheet` gets
 *   `onClose`, and `record` unless it is new. `strings` is the key above `add`, `emptyTitle`,
 *   `emptyText` and the names of the sections.
 * @param sections `{ name?, records }` in the order shown, or null while they load.
 * @param template What the sheet starts from when adding.
 */
export function RecordList({ kind, sections, template, canAdd = true, ...list }) {
	const { t } = useWording();
	const [opened, setOpened] = useState(null);
	const { strings, icon, Row, Sheet } = kind;
	const items = sections && itemsOf(sections);
	const adding = { label: canAdd && t(`${strings}.add`), onPress: () => setOpened({ template }) };

	return (
		<>
			<ScreenList
				data={items}
				// These cards are tall, so fewer fill the first screen.
				initialNumToRender={5}
				renderItem={({ item }) =>
					item.section ? (
						<SectionTitle>{t(`${strings}.${item.section}`)}</SectionTitle>
					) : (
						<Row record={item} onPress={() => setOpened({ record: item })} />
					)
				}
				empty={
					<EmptyState
						icon={icon}
						title={t(`${strings}.emptyTitle`)}
						text={t(`${strings}.emptyText`)}
					>
						{canAdd && <Button icon="plus" {...adding} />}
					</EmptyState>
				}
				{...list}
			/>
			{canAdd && items?.length > 0 && <AddButton {...adding} />}
			{opened && <Sheet {...opened} onClose={() => setOpened(null)} />}
		</>
	);
}
