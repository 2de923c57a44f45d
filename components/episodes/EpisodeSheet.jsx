export default function EpisodeSheet() {
	return null;
}
