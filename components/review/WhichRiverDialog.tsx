import {useCallback} from 'react';

import {GuardedButton} from 'components/content/Button';
import {Dialog} from 'components/content/Dialog';
import {CellChoice} from 'hooks/useCellChoice';
import {useNotation} from 'hooks/useNotation';
import {describeLarger, KEEP_NEAREST, USE_LARGER, WHICH_RIVER} from 'wording/rivers';

export const WhichRiverDialog = ({choice: {answer, surroundings}}: {choice: CellChoice}) => {
  const notation = useNotation();
  const takeLarger = useCallback(() => answer?.('larger'), [answer]);
  const keepNearest = useCallback(() => answer?.('nearest'), [answer]);
  const cancel = useCallback(() => answer?.(null), [answer]);
  return (
    answer &&
    surroundings?.muchLarger && (
      <Dialog testID="river-question" title={WHICH_RIVER} message={describeLarger(surroundings.muchLarger, surroundings.nearestMean, notation)} onCancel={cancel}>
        <GuardedButton label={USE_LARGER} onPress={takeLarger} />
        <GuardedButton label={KEEP_NEAREST} look="outlined" onPress={keepNearest} />
        <GuardedButton label="Cancel" look="plain" onPress={cancel} />
      </Dialog>
    )
  );
};
