import Svg, {Path} from 'react-native-svg';

import {Row, Text} from 'components/core';
import {STROKES} from 'components/ribbon/strokes';

type Mark = keyof typeof STROKES;

/** A mark with no name is left out. */
export const Legend = ({names}: {names: Partial<Record<Mark, string | false>>}) => (
  <Row wrap style={{columnGap: 12}}>
    {(Object.keys(names) as Mark[]).map(
      mark =>
        names[mark] && (
          <Row key={mark} gap={4}>
            <Svg width={16} height={12}>
              <Path d={mark === 'range' ? 'M1,1H15V11H1Z' : 'M0,6H16'} {...STROKES[mark]} />
            </Svg>
            <Text variant="caption" color="textSecondary">
              {names[mark]}
            </Text>
          </Row>
        ),
    )}
  </Row>
);
