export default function EntrySheet() {
	return null;
}
