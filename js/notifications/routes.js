import {NotificationSynchronizer} from './NotificationSynchronizer';
import {waitForSynchronization} from './synchronization';

export const sessionComponents = [{component: NotificationSynchronizer, roles: ['patient']}];

// A run in progress could otherwise schedule a reminder after sign-out has cancelled them all.
export const cleanUp = waitForSynchronization;
