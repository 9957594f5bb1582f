import {Button, GuardedButton} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {DiscardDialog} from 'components/form/DiscardDialog';
import {InputField} from 'components/form/InputField';
import {SegmentsField} from 'components/form/SegmentsField';
import {LevelText} from 'components/marker/LevelText';
import {NotifyCard} from 'components/marker/NotifyCard';
import {useMarkerEditor} from 'hooks/useMarkerEditor';
import {WatchpointView} from 'hooks/useWatchpoint';
import {LOOK_BACK_DAYS} from 'river/marker';
import {MARKER_RANGE} from 'types/records';
import {DIRECTION_NAMES} from 'wording/marker';

export const MarkerScreen = ({watchpoint, reading}: WatchpointView) => {
  const {control, level, notify, setNotify, isBlocked, submit, canSave, remove, writeError, guard} = useMarkerEditor(watchpoint);
  return (
    <Screen title="Marker">
      <Card title={watchpoint.name}>
        <InputField
          control={control}
          name="pct"
          label="Percent of median"
          hint={`A whole number, ${MARKER_RANGE.min}–${MARKER_RANGE.max}.`}
          inputMode="numeric"
          enterKeyHint="done"
        />
        <SegmentsField control={control} name="direction" label="Direction" names={DIRECTION_NAMES} />
        {level && <LevelText level={level} marker={watchpoint.marker} reading={reading} />}
        <Text variant="small" color="textSecondary">
          Each check reads the days since the last one, up to {LOOK_BACK_DAYS}. The forecast is not checked.
        </Text>
      </Card>
      <NotifyCard value={notify} onChange={setNotify} isBlocked={isBlocked} />
      <Card>
        {writeError !== undefined && <Notice isAlert text={writeError} />}
        <Button label="Save" onPress={submit} disabled={!canSave} />
        {watchpoint.marker && <GuardedButton label="Remove marker" look="outlined" onPress={remove} />}
      </Card>
      <Footnote />
      <DiscardDialog guard={guard} />
    </Screen>
  );
};
