import {Card} from 'components/content/Card';
import {SwitchRow} from 'components/content/SwitchRow';
import {Text} from 'components/core';
import {ObstacleNotice} from 'components/watchpoint/ObstacleNotice';
import {useNotifyObstacle} from 'hooks/useNotifyObstacle';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
  /** The switch is off only because permission is missing. */
  isBlocked: boolean;
}

export const NotifyCard = ({value, onChange, isBlocked}: Props) => {
  const obstacle = useNotifyObstacle();
  const isUnsupported = obstacle === 'unsupported';
  return (
    <Card>
      <SwitchRow label="Notify" value={value} onChange={onChange} disabled={isUnsupported} />
      {!isUnsupported && (
        <Text variant="small" color="textSecondary">
          One notification for each crossing. It can come hours late or not at all, so never rely on it for safety.
        </Text>
      )}
      {obstacle && (obstacle === 'permission' ? isBlocked : value || isUnsupported) && <ObstacleNotice obstacle={obstacle} isAlert={isBlocked} />}
    </Card>
  );
};
