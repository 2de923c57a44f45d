import { transact } from './data';
import { patchSingle } from './profile';

/** Its hand is offered first next time. */
export const addSteadinessSession = (session) =>
	transact((transaction) => {
		transaction.put('steadinessSessions', session);
		return patchSingle(transaction, 'device', { steadinessHand: session.hand });
	});
