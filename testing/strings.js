const { readFileSync } = require('node:fs');

/** A pattern for the start of the string under `key`, whatever fills its placeholders. */
function patternOf(key, language) {
	const [file, ...path] = key.split('.');
	const strings = JSON.parse(readFileSync(`locales/${language}/${file}.json`, 'utf8'));
	const text = path.reduce((group, name) => group[name], strings);
	const escaped = (part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
	return new RegExp(
		`^${text
			.split(/{{.*?}}/)
			.map(escaped)
			.join('.*')}`,
	);
}

module.exports = { patternOf };
