import {Text} from 'components/core';
import {useNotation} from 'hooks/useNotation';
import {useNow} from 'hooks/useNow';
import {freshContext} from 'river/freshness';
import {isSameLevel, MarkerLevel, restartMarker} from 'river/marker';
import {Reading} from 'types/river';
import {paragraph} from 'wording/display';
import {describeMarkerLevel, describeRestart} from 'wording/marker';

interface Props {
  level: MarkerLevel;
  /** The one that is saved. */
  marker: MarkerLevel | null;
  reading: Reading | null;
}

/** Where the typed level lies, and what saving it would do. */
export const LevelText = ({level, marker, reading}: Props) => {
  const notation = useNotation();
  const {lastSide} = restartMarker({...level, notify: false}, freshContext(reading, useNow()));
  const isNew = !marker || !isSameLevel(marker, level);
  return <Text variant="small">{paragraph(describeMarkerLevel(level, reading?.context ?? null, notation), isNew && describeRestart(lastSide !== null))}</Text>;
};
