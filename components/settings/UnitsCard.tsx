import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Segments} from 'components/content/Segments';
import {Text} from 'components/core';
import {useEagerMutation} from 'hooks/useEagerMutation';
import {storeUnit} from 'store/settings';
import {useStore} from 'store/state';
import {WRITE_FAILED} from 'wording/failures';
import {UNIT_NAMES} from 'wording/notation';

export const UnitsCard = () => {
  const unit = useStore(state => state.settings.unit);
  const {start, pending, isError} = useEagerMutation(storeUnit);
  return (
    <Card title="Units">
      <Segments label="Units" names={UNIT_NAMES} value={pending?.value ?? unit} onChange={start} />
      <Text variant="small" color="textSecondary">
        Cubic metres or cubic feet a second. Dates are the model’s UTC days, and fetch times are local.
      </Text>
      {isError && <Notice isAlert text={WRITE_FAILED} />}
    </Card>
  );
};
