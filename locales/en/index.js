import backup from './backup.json';
import care from './care.json';
import charts from './charts.json';
import common from './common.json';
import doses from './doses.json';
import episodes from './episodes.json';
import errors from './errors.json';
import habits from './habits.json';
import journal from './journal.json';
import labs from './labs.json';
import lock from './lock.json';
import medicines from './medicines.json';
import onboarding from './onboarding.json';
import patterns from './patterns.json';
import premium from './premium.json';
import reminders from './reminders.json';
import settings from './settings.json';
import steadiness from './steadiness.json';
import summary from './summary.json';
import symptoms from './symptoms.json';
import today from './today.json';

export default {
	backup,
	care,
	charts,
	common,
	doses,
	episodes,
	errors,
	habits,
	journal,
	labs,
	lock,
	medicines,
	onboarding,
	patterns,
	premium,
	reminders,
	settings,
	steadiness,
	summary,
	symptoms,
	today,
};
