import {useCallback, useState} from 'react';

import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Column} from 'components/core';
import {openSystemSettings} from 'device/links';
import {usePermission} from 'store/permission';
import {useRefreshProgress} from 'store/refresh';
import {useStore} from 'store/state';
import {CARD_GAP} from 'theme/layout';
import {describeDamage, FAILURE_CAUSES, NOTIFICATIONS_BLOCKED} from 'wording/failures';
import {counted} from 'wording/plural';

/** What concerns the whole list: damaged records, the provider's limit, and markers that cannot notify. */
export const WatchlineNotices = () => {
  const damaged = useStore(state => state.damaged);
  const {pausedRuns, unreached} = useRefreshProgress();
  const isDenied = usePermission(permission => permission === 'denied');
  const isSilenced = useStore(({watchpoints}) => isDenied && Object.values(watchpoints).some(({marker}) => marker?.notify));
  const [isDamageDismissed, setIsDamageDismissed] = useState(false);
  const dismissDamage = useCallback(() => setIsDamageDismissed(true), []);
  const showsDamage = damaged.length > 0 && !isDamageDismissed;

  if (!showsDamage && pausedRuns === 0 && unreached === 0 && !isSilenced) {
    return null;
  }
  return (
    <Column style={{marginTop: CARD_GAP}}>
      <Card>
        {showsDamage && <Notice isAlert text={describeDamage(damaged.map(({kind}) => kind))} actionLabel="Dismiss" onAction={dismissDamage} />}
        {pausedRuns > 0 && <Notice icon="time-outline" text="Pausing to stay within Open-Meteo’s limit. The refresh goes on within a minute." />}
        {unreached > 0 && (
          <Notice isAlert text={`${FAILURE_CAUSES.rate_limited} The refresh stopped short of ${counted(unreached, 'watchpoint')}, which will go first next time.`} />
        )}
        {isSilenced && <Notice text={NOTIFICATIONS_BLOCKED} actionLabel="Open system settings" onAction={openSystemSettings} />}
      </Card>
    </Column>
  );
};
