import {useCallback} from 'react';

import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {SwitchRow} from 'components/content/SwitchRow';
import {Text} from 'components/core';
import {openSystemSettings} from 'device/links';
import {notifications} from 'device/notifications';
import {useBackgroundChecks} from 'hooks/useBackgroundChecks';
import {CHECKS_UNAVAILABLE, NOTIFICATIONS_BLOCKED} from 'wording/failures';

const ChecksReminder = () => {
  const {isOn, setOn, isRestricted, problem} = useBackgroundChecks();
  const turnOn = useCallback(() => setOn(true), [setOn]);
  if (isRestricted) {
    return <Notice text={`${CHECKS_UNAVAILABLE} The marker is checked only when you open or refresh the app.`} />;
  }
  return (
    <>
      {!isOn && (
        <Notice text="Background checks are off, so the marker is checked only when you open or refresh the app." actionLabel="Turn on background checks" onAction={turnOn} />
      )}
      {problem !== null && <Notice isAlert text={problem} />}
    </>
  );
};

export const NotifyCard = ({value, onChange, isBlocked}: {value: boolean; onChange: (value: boolean) => void; isBlocked: boolean}) => (
  <Card>
    <SwitchRow label="Notify" value={value} onChange={onChange} disabled={!notifications.isSupported} />
    <Text variant="small" color="textSecondary">
      {notifications.isSupported
        ? 'One notification for each crossing. It can come hours late or not at all, so never rely on it for safety.'
        : 'Notifications are not available in a browser. They need the app on a phone.'}
    </Text>
    {isBlocked && notifications.isSupported && <Notice isAlert text={NOTIFICATIONS_BLOCKED} actionLabel="Open system settings" onAction={openSystemSettings} />}
    {value && <ChecksReminder />}
  </Card>
);
