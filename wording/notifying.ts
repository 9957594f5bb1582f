import {CHECKS_OVERDUE_HOURS} from 'river/freshness';
import {RunResult} from 'types/records';
import {FAILURE_CAUSES} from 'wording/failures';

export type NotifyObstacle = 'unsupported' | 'unasked' | 'permission' | 'channel' | 'restricted' | 'checks_off' | 'refused' | 'overdue';

export const CHANNEL_NAME = 'Marker crossings';

export const CHECKS_UNAVAILABLE = 'Background checks are not available in a browser, Expo Go or a simulator.';

const ONLY_IN_FRONT = 'markers are checked only when you open or refresh the app.';

/** `short` follows "notify" in the marker's row. */
export const OBSTACLES: Record<NotifyObstacle, {short: string; long: string}> = {
  unsupported: {short: 'needs a phone', long: 'Notifications are not available in a browser. They need the app on a phone.'},
  unasked: {short: 'not allowed yet', long: 'Markers cannot notify you until you allow notifications.'},
  permission: {short: 'blocked', long: 'Notifications are turned off for this app, so markers cannot notify you. Allow them in system settings.'},
  channel: {short: 'blocked', long: `“${CHANNEL_NAME}” notifications are turned off, so markers cannot notify you. Allow them in system settings.`},
  restricted: {short: 'on, but background checks are not available', long: `${CHECKS_UNAVAILABLE} Here, ${ONLY_IN_FRONT}`},
  checks_off: {short: 'on, but background checks are off', long: `Background checks are off, so ${ONLY_IN_FRONT}`},
  refused: {short: 'on, but the system refused background checks', long: `The system did not accept the background task, so ${ONLY_IN_FRONT}`},
  overdue: {
    short: 'on, but background checks have stalled',
    long: `No background check has worked for over ${CHECKS_OVERDUE_HOURS} hours. Battery saving or the app’s background setting can stop them. Until one does, ${ONLY_IN_FRONT}`,
  },
};

export const TASK_NOT_REMOVED = 'The system did not remove the background task. The app tries again each time you open it.';

export const describeRunResult = ({refreshed, missed, failure}: RunResult): string =>
  failure
    ? `Refreshed ${refreshed} of ${refreshed + missed}. ${FAILURE_CAUSES[failure]}`
    : refreshed === 0
      ? 'There was nothing to check.'
      : `Refreshed ${refreshed} of ${refreshed}.`;
