import {greatest, sum} from 'd3-array';
import {useCallback} from 'react';
import {useStore} from 'zustand';

import {IconButton} from 'components/content/IconButton';
import {Column, Row, Text} from 'components/core';
import {Selection, stepBy} from 'components/ribbon/selection';
import {useContentSize} from 'hooks/useContentSize';
import {RADIUS, TOUCH_TARGET} from 'theme/layout';
import {estimateTextHeight, TextVariant} from 'theme/typography';
import {DayReadout} from 'wording/readout';

interface Props {
  selection: Selection;
  readouts: DayReadout[];
}

const PADDING = 6;

/** A bare string, so that a change of day does not render the `Text` around it. */
const LiveText = ({selection, readouts, part}: Props & {part: keyof DayReadout}) => useStore(selection, ({index}) => readouts[index]?.[part]);

const StepButton = ({selection, readouts, days}: Props & {days: -1 | 1}) => {
  const isAtEnd = useStore(selection, ({restingIndex}) => readouts[restingIndex + days] === undefined);
  const step = useCallback(() => stepBy(selection, days, readouts.length), [selection, days, readouts]);
  return <IconButton label={days < 0 ? 'Previous day' : 'Next day'} icon={days < 0 ? 'chevron-back' : 'chevron-forward'} onPress={step} disabled={isAtEnd} />;
};

/** The tooltip. It sits above the plot, where a finger cannot cover it, and has room for its longest day, so the plot never jumps. */
export const Readout = ({longestUsual, ...props}: Props & {longestUsual: string}) => {
  const {width, fontScale, hasLargeText} = useContentSize();
  const layOut = (part: keyof DayReadout, variant: TextVariant, padX: number, texts = props.readouts.map(readout => readout[part])) => ({
    part,
    variant,
    padX,
    height: estimateTextHeight(greatest(texts, text => text.length) ?? '', variant, fontScale, width - 2 * padX),
  });
  const heading = layOut('heading', 'caption', PADDING);
  const value = layOut('value', hasLargeText ? 'heading' : 'title', TOUCH_TARGET);
  const parts = [heading, value, layOut('detail', 'caption', PADDING), layOut('usual', 'caption', PADDING, [longestUsual, ...props.readouts.map(({usual}) => usual)])];

  const textHeight = sum(parts, part => part.height);
  return (
    <Column fill="page" style={{height: textHeight + 2 * PADDING, borderRadius: RADIUS}}>
      {/* Out of the flow and of a fixed size, so that a new day lays out these lines and not the whole page. */}
      <Column testID="ribbon-readout" accessible style={{position: 'absolute', left: 0, top: PADDING, width, height: textHeight, overflow: 'hidden'}}>
        {parts.map(({part, variant, padX, height}) => (
          <Column key={part} padX={padX} justify="center" style={{minHeight: height}}>
            <Text variant={variant} color={part === 'value' ? 'text' : 'textSecondary'} centered>
              <LiveText {...props} part={part} />
            </Text>
          </Column>
        ))}
      </Column>
      {/* The buttons flank the value alone, which leaves the longer lines the full width. */}
      <Row justify="space-between" pointerEvents="box-none" style={{position: 'absolute', left: 0, right: 0, top: PADDING + heading.height + (value.height - TOUCH_TARGET) / 2}}>
        <StepButton {...props} days={-1} />
        <StepButton {...props} days={1} />
      </Row>
    </Column>
  );
};
