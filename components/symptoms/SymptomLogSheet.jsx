export default function SymptomLogSheet() {
	return null;
}
