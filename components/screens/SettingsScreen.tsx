import {MAX_PER_RUN} from 'background/task';
import {ActionRow, RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {SwitchRow} from 'components/content/SwitchRow';
import {Text} from 'components/core';
import {DeleteAllRow} from 'components/settings/DeleteAllRow';
import {useBackgroundChecks} from 'hooks/useBackgroundChecks';
import {useOpen} from 'hooks/useOpen';
import {timeText} from 'wording/display';
import {CHECKS_UNAVAILABLE} from 'wording/failures';

export const SettingsScreen = () => {
  const {isOn, setOn, isRestricted, lastRun, problem} = useBackgroundChecks();
  return (
    <Screen title="Settings" isTab>
      <Card>
        <SwitchRow label="Background checks" value={isOn && !isRestricted} onChange={setOn} disabled={isRestricted} />
        <Text variant="small" color="textSecondary">
          Asks the system to refresh up to {MAX_PER_RUN} watchpoints about twice a day and check their markers. The system may delay or skip a run.
        </Text>
        <Text variant="small">Last run: {lastRun === null ? 'never' : timeText(lastRun)}</Text>
        {isRestricted && <Notice text={CHECKS_UNAVAILABLE} />}
        {problem !== null && <Notice isAlert text={problem} />}
      </Card>
      <Card title="Units">
        <Text variant="small">
          Discharge is in cubic metres a second (m³/s); 1 m³/s is about 35.3 cubic feet a second. Dates are the model’s UTC days, and fetch times are local.
        </Text>
      </Card>
      <RowGroup>
        <ActionRow label="About and limitations" onPress={useOpen('About')} />
        <DeleteAllRow />
      </RowGroup>
    </Screen>
  );
};
