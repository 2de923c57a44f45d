// Loaded before any screen, since a reminder's buttons also work while the app is closed.
import { onReminderEvent } from '@/services/reminders';
import { followReminder } from './reminderActions';
import { refreshPermission } from './reminderPermission';

onReminderEvent(followReminder);

// Known this early, Today's banner is there from the first paint and moves nothing.
refreshPermission();
