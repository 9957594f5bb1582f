import {Dimensions, ScaledSize} from 'react-native';
import {create} from 'zustand';

import {CARD_PADDING, MAX_CONTENT_WIDTH} from 'theme/layout';
import {MAX_FONT_SCALE} from 'theme/typography';

const LARGE_TEXT_FROM = 1.4;

const sizeIn = ({width, fontScale}: ScaledSize) => ({
  width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * CARD_PADDING,
  fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  hasLargeText: fontScale >= LARGE_TEXT_FROM,
});

/** The width inside a card. It is known before layout, so a chart is drawn on the first frame. */
export const useContentSize = create(() => sizeIn(Dimensions.get('window')));

// One listener for all: in a browser, `useWindowDimensions` queues an update in every row each time the list is uncovered.
Dimensions.addEventListener('change', () => useContentSize.setState(sizeIn(Dimensions.get('window'))));
