import {useRegistration} from 'background/registration';
import {MAX_PER_RUN} from 'background/task';
import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {SwitchRow} from 'components/content/SwitchRow';
import {Text} from 'components/core';
import {ObstacleNotice} from 'components/watchpoint/ObstacleNotice';
import {useBackgroundChecks} from 'hooks/useBackgroundChecks';
import {useNotation} from 'hooks/useNotation';
import {useNow} from 'hooks/useNow';
import {areChecksOverdue} from 'river/freshness';
import {useStore} from 'store/state';
import {WRITE_FAILED} from 'wording/failures';
import {CHECKS_UNAVAILABLE, describeRunResult, TASK_NOT_REMOVED} from 'wording/notifying';

const ChecksProblem = () => {
  const {backgroundEnabled, checksWorkedAt} = useStore(state => state.settings);
  const registration = useRegistration();
  const isOverdue = areChecksOverdue(checksWorkedAt, useNow());
  if (registration === 'restricted') {
    return <Notice text={CHECKS_UNAVAILABLE} />;
  }
  if (registration === 'refused') {
    return backgroundEnabled ? <ObstacleNotice obstacle="refused" isAlert /> : <Notice isAlert text={TASK_NOT_REMOVED} />;
  }
  return backgroundEnabled && isOverdue && <ObstacleNotice obstacle="overdue" />;
};

export const BackgroundChecksCard = () => {
  const {isOn, setOn, hasWriteFailed} = useBackgroundChecks();
  const {lastBackgroundRun, lastRunResult} = useStore(state => state.settings);
  const notation = useNotation();
  const isRestricted = useRegistration(registration => registration === 'restricted');
  return (
    <Card>
      <SwitchRow label="Background checks" value={isOn && !isRestricted} onChange={setOn} disabled={isRestricted} />
      <Text variant="small" color="textSecondary">
        Asks the system to refresh up to {MAX_PER_RUN} watchpoints about twice a day and check their markers. The system may delay or skip a run.
      </Text>
      <Text variant="small">
        Last run: {lastBackgroundRun === null ? 'never' : notation.time(lastBackgroundRun)}
        {lastRunResult && `. ${describeRunResult(lastRunResult)}`}
      </Text>
      <ChecksProblem />
      {hasWriteFailed && <Notice isAlert text={WRITE_FAILED} />}
    </Card>
  );
};
