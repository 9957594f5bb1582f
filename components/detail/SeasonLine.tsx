import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';

import {Row, Text, Touchable} from 'components/core';
import {HeadlineLine, StatementText} from 'components/detail/HeadlineLine';
import {useWhileInFront} from 'hooks/useWhileInFront';
import {ensureSeason, refetchSeason, useSeasonAttempt} from 'store/seasons';
import {Season, Watchpoint} from 'types/records';
import {COMPARING, describeSeasonFailure, explainNoStanding, SeasonStatement} from 'wording/season';

interface Props {
  watchpoint: Watchpoint;
  season: Season | null;
  /** Null when the season gives no standing. */
  statement: SeasonStatement | null;
}

/** Fetches the season if need be. Until it is in, or if it cannot be had, a quiet line says so. */
export const SeasonLine = ({watchpoint, season, statement}: Props) => {
  const attempt = useSeasonAttempt(watchpoint);
  const {id} = watchpoint;
  const isFocused = useIsFocused();
  useWhileInFront(useCallback(() => void (isFocused && ensureSeason(id)), [id, isFocused]));
  const retry = useCallback(() => void refetchSeason(watchpoint), [watchpoint]);
  const isComparing = attempt ? attempt.failure === null : season === null;

  return (
    <HeadlineLine testID="season" icon="calendar-outline">
      {statement ? (
        <>
          <StatementText {...statement} />
          {statement.notes !== '' && (
            <Text variant="caption" color="textSecondary">
              {statement.notes}
            </Text>
          )}
        </>
      ) : (
        <Row gap={8} align="flex-start">
          <Text variant={isComparing ? 'small' : 'caption'} color="textSecondary" style={{flex: 1}}>
            {isComparing ? COMPARING : attempt?.failure ? describeSeasonFailure(attempt.failure) : explainNoStanding(season)}
          </Text>
          {!isComparing && (
            <Touchable onPress={retry} style={{justifyContent: 'flex-start'}}>
              <Text variant="smallStrong" color="accentPressed" style={{textAlign: 'right'}}>
                Retry
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </HeadlineLine>
  );
};
