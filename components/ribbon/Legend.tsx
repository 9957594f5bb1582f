import Svg, {Path} from 'react-native-svg';

import {Row, Text} from 'components/core';
import {STROKES} from 'components/ribbon/strokes';

type Mark = keyof typeof STROKES;

interface Props {
  /** A mark with no name is left out. */
  names: Partial<Record<Mark, string | false>>;
  /** Not drawn yet. It keeps its place unseen, so that nothing moves when it is. */
  awaited?: Mark;
}

export const Legend = ({names, awaited}: Props) => (
  <Row wrap style={{columnGap: 12}}>
    {(Object.keys(names) as Mark[]).map(
      mark =>
        names[mark] && (
          <Row key={mark} gap={4} aria-hidden={mark === awaited} style={{flexShrink: 1, opacity: mark === awaited ? 0 : 1}}>
            <Svg width={16} height={12}>
              <Path d={STROKES[mark].fill === 'none' ? 'M0,6H16' : 'M1,1H15V11H1Z'} {...STROKES[mark]} />
            </Svg>
            <Text variant="caption" color="textSecondary">
              {names[mark]}
            </Text>
          </Row>
        ),
    )}
  </Row>
);
