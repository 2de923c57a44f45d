// Writes an example backup: npm run example -- [days] [file] [seed]
const { writeFileSync } = require('node:fs');

const { exampleBackup } = require('./exampleRecords');

const [days = '90', file = 'example-backup.json', seed = '1'] = process.argv.slice(2);

if (![days, seed].every((number) => /^[1-9]\d*$/.test(number))) {
	console.error('Usage: npm run example -- [days] [file] [seed], with whole numbers from 1.');
	process.exit(1);
}

writeFileSync(file, JSON.stringify(exampleBackup({ days: Number(days), seed: Number(seed) })));
console.log(`Wrote ${days} days of invented records to ${file}. Import it under More, Settings.`);
