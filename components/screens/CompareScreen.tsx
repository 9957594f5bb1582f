import {CompareRow} from 'components/compare/CompareRow';
import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {EmptyState} from 'components/content/EmptyState';
import {Footnote} from 'components/content/Footnote';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {Legend} from 'components/ribbon/Legend';
import {useCompareBoard} from 'hooks/useCompareBoard';
import {useNow} from 'hooks/useNow';
import {useOpen} from 'hooks/useOpen';
import {useStore} from 'store/state';
import {BANDS_ARE_PROMPTS} from 'wording/limitations';

const PICK = 'Pick watchpoints';
const LEGEND = {history: 'History', forecast: 'Forecast median', reference: 'Own median (100%)'};

const NothingCompared = () => {
  const hasWatchpoints = useStore(state => state.ids.length > 0);
  return (
    <EmptyState
      icon="stats-chart-outline"
      headline="Pick up to four watchpoints."
      sentence="Each is measured against its own recent median, so a brook can stand beside a great river."
      actionLabel={hasWatchpoints ? PICK : 'Save a place first'}
      onAction={useOpen(hasWatchpoints ? 'ComparePicker' : 'Search')}
    />
  );
};

export const CompareScreen = () => {
  const {rows, board} = useCompareBoard();
  const now = useNow();
  const openPicker = useOpen('ComparePicker');

  return (
    <Screen title="Compare" isTab>
      {rows.length === 0 ? (
        <NothingCompared />
      ) : (
        <>
          <Card>
            <Text variant="small">Each line is a percent of that watchpoint’s own recent median. All share the same axes.</Text>
            <Legend names={LEGEND} />
            <Button label={PICK} look="outlined" onPress={openPicker} />
          </Card>
          {rows.map(row => (
            <CompareRow key={row.id} {...row} board={board} now={now} />
          ))}
          <Footnote text={BANDS_ARE_PROMPTS} />
        </>
      )}
    </Screen>
  );
};
