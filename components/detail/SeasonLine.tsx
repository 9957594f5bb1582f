import {useCallback, useState} from 'react';

import {Row, Text, Touchable} from 'components/core';
import {HeadlineLine, LINE_INDENT, StatementText} from 'components/detail/HeadlineLine';
import {useContentSize} from 'hooks/useContentSize';
import {useNotation} from 'hooks/useNotation';
import {useWhileInFront} from 'hooks/useWhileInFront';
import {ensureSeason, refetchSeason, useSeasonAttempt} from 'store/seasons';
import {estimateTextHeight} from 'theme/typography';
import {Season, Watchpoint} from 'types/records';
import {COMPARING, describeSeasonFailure, explainNoStanding, longestSeasonStatement, SeasonStatement} from 'wording/season';

interface Props {
  watchpoint: Watchpoint;
  season: Season | null;
  /** Null when the season gives no standing. */
  statement: SeasonStatement | null;
  /** The size of flow that the range will have. */
  typicalFlow: number;
}

/** Fetches the season if need be. A line that opens without a standing keeps room for the longest, so nothing moves when it arrives. */
export const SeasonLine = ({watchpoint, season, statement, typicalFlow}: Props) => {
  const {width, fontScale} = useContentSize();
  const longest = longestSeasonStatement(typicalFlow, useNotation());
  const [keepsRoom] = useState(statement === null);
  const room = estimateTextHeight(longest.text, 'smallStrong', fontScale, width - LINE_INDENT) + estimateTextHeight(longest.notes, 'caption', fontScale, width - LINE_INDENT);
  const attempt = useSeasonAttempt(watchpoint);
  const {id} = watchpoint;
  useWhileInFront(useCallback(() => void ensureSeason(id), [id]));
  const retry = useCallback(() => void refetchSeason(watchpoint), [watchpoint]);
  const isComparing = attempt ? attempt.failure === null : season === null;

  return (
    <HeadlineLine testID="season" icon="calendar-outline" minHeight={keepsRoom ? room : undefined}>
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
