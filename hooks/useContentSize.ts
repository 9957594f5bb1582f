import {useWindowDimensions} from 'react-native';

import {CARD_PADDING, MAX_CONTENT_WIDTH} from 'theme/layout';
import {MAX_FONT_SCALE} from 'theme/typography';

const LARGE_TEXT_FROM = 1.4;

/** The width inside a card. It is known before layout, so a chart is drawn on the first frame. */
export const useContentSize = (): {width: number; fontScale: number; hasLargeText: boolean} => {
  const {width, fontScale} = useWindowDimensions();
  return {width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * CARD_PADDING, fontScale: Math.min(fontScale, MAX_FONT_SCALE), hasLargeText: fontScale >= LARGE_TEXT_FROM};
};
