<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="light dark" />
		<title>%WEB_TITLE%</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				margin: 0;
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* As on a phone, a word that is wider than its box breaks instead of spilling out. */
			#root *,
			[aria-modal] * {
				overflow-wrap: anywhere;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
