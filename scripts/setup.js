// Installs the dependencies when they are missing or have changed.
const { execSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');

const STAMP = 'node_modules/.installed-lock';

// `npm pack` leaves package-lock.json out, so an archive carries it as npm-shrinkwrap.json.
const lockFile = ['package-lock.json', 'npm-shrinkwrap.json'].find(existsSync);
const wanted = createHash('sha256')
	.update(readFileSync(lockFile ?? 'package.json'))
	.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
	// No package needs its install script here; phone builds fetch the model engine's binaries later.
	const flags = '--ignore-scripts --include=dev --loglevel=warn';
	execSync(`npm ${lockFile ? 'ci' : 'install'} ${flags}`, { stdio: 'inherit' });
	writeFileSync(STAMP, wanted);
}
