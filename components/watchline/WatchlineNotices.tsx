import {useCallback, useState} from 'react';

import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Column} from 'components/core';
import {ObstacleNotice} from 'components/watchpoint/ObstacleNotice';
import {useNotifyObstacle} from 'hooks/useNotifyObstacle';
import {listWatchpoints, useStore} from 'store/state';
import {CARD_GAP} from 'theme/layout';
import {describeDamage} from 'wording/failures';
import {NotifyObstacle} from 'wording/notifying';

// The others are the user's own choice, or cannot be mended, and the marker's row gives them.
const UNEXPECTED: NotifyObstacle[] = ['unasked', 'permission', 'channel', 'refused', 'overdue'];

/** What concerns the whole list: damaged records, and markers that cannot notify. */
export const WatchlineNotices = () => {
  const damaged = useStore(state => state.damaged);
  const anyObstacle = useNotifyObstacle();
  const obstacle = UNEXPECTED.find(other => other === anyObstacle);
  const isSilenced = useStore(state => obstacle !== undefined && listWatchpoints(state).some(({marker}) => marker?.notify));
  const [isDamageDismissed, setIsDamageDismissed] = useState(false);
  const dismissDamage = useCallback(() => setIsDamageDismissed(true), []);
  const showsDamage = damaged.length > 0 && !isDamageDismissed;

  return (
    (showsDamage || isSilenced) && (
      <Column style={{marginTop: CARD_GAP}}>
        <Card>
          {showsDamage && <Notice isAlert text={describeDamage(damaged.map(({kind}) => kind))} actionLabel="Dismiss" onAction={dismissDamage} />}
          {obstacle && isSilenced && <ObstacleNotice obstacle={obstacle} />}
        </Card>
      </Column>
    )
  );
};
