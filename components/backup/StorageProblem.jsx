export default function StorageProblem() {
	return null;
}
