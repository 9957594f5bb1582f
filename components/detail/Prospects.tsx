import {useState} from 'react';

import {Column, IconName} from 'components/core';
import {HeadlineLine, LINE_INDENT, StatementText} from 'components/detail/HeadlineLine';
import {SeasonLine} from 'components/detail/SeasonLine';
import {useContentSize} from 'hooks/useContentSize';
import {useNotation} from 'hooks/useNotation';
import {Outlook} from 'river/outlook';
import {estimateTextHeight, TextVariant} from 'theme/typography';
import {Season, Watchpoint} from 'types/records';
import {writeHeadline} from 'wording/headline';
import {longestSeasonStatement} from 'wording/season';

const FORECAST_ICONS: Partial<Record<Outlook['kind'], IconName>> = {rises: 'trending-up', falls: 'trending-down', level: 'arrow-forward'};
const GAP = 8;

interface Props {
  watchpoint: Watchpoint;
  season: Season | null;
  latest: number | null;
  headline: ReturnType<typeof writeHeadline>;
}

/** Whether the flow is unusual, and where it is going. Opened before past years are in, it keeps room for the longest standing, so nothing below it moves. */
export const Prospects = ({watchpoint, season, latest, headline: {season: standing, forecast}}: Props) => {
  const {width, fontScale} = useContentSize();
  const notation = useNotation();
  const [keepsRoom] = useState(season === null);
  const heightOf = (text: string, variant: TextVariant) => estimateTextHeight(text, variant, fontScale, width - LINE_INDENT);
  const longest = keepsRoom && latest !== null && longestSeasonStatement(latest, notation);
  const minHeight = longest ? heightOf(longest.text, 'small') + heightOf(longest.notes, 'caption') + GAP + heightOf(forecast.text, 'small') : undefined;
  return (
    <Column gap={GAP} style={{minHeight}}>
      {latest !== null && <SeasonLine watchpoint={watchpoint} season={season} statement={standing} />}
      <HeadlineLine testID="outlook" icon={FORECAST_ICONS[forecast.kind] ?? 'help-circle-outline'}>
        <StatementText {...forecast} />
      </HeadlineLine>
    </Column>
  );
};
