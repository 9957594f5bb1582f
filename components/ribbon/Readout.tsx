import {useCallback, useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';

import {IconButton} from 'components/content/IconButton';
import {Column, Row, Text} from 'components/core';
import {Selection, stepBy} from 'components/ribbon/selection';
import {DayReadout} from 'content/readout';
import {useContentSize} from 'hooks/useContentSize';
import {RADIUS, TOUCH_TARGET} from 'theme/layout';
import {estimateTextWidth, typeScale} from 'theme/typography';

interface Props {
  selection: Selection;
  readouts: DayReadout[];
}

const LINES = [
  {part: 'heading', variant: 'caption', color: 'textSecondary'},
  {part: 'value', variant: 'title', color: 'text'},
  {part: 'detail', variant: 'caption', color: 'textSecondary'},
] as const;

/** A bare string, so that a change of day does not render the `Text` around it. */
const LiveText = ({selection, readouts, part}: Props & {part: keyof DayReadout}) => {
  const [, setIndex] = useState(0);
  useLayoutEffect(() => selection.subscribe(({index}) => setIndex(index)), [selection]);
  return readouts[selection.getState().index]?.[part];
};

const StepButton = ({selection, readouts, days}: Props & {days: -1 | 1}) => {
  const isAtEnd = useStore(selection, ({restingIndex}) => readouts[restingIndex + days] === undefined);
  const step = useCallback(() => stepBy(selection, days, readouts.length), [selection, days, readouts]);
  return <IconButton label={days < 0 ? 'Previous day' : 'Next day'} icon={days < 0 ? 'chevron-back' : 'chevron-forward'} onPress={step} disabled={isAtEnd} />;
};

/** The tooltip. It sits above the plot, where a finger cannot cover it, and has room for its longest day, so the plot never jumps. */
export const Readout = (props: Props) => {
  const {width, fontScale} = useContentSize();
  const textWidth = width - 2 * TOUCH_TARGET;
  const heightOf = ({part, variant}: (typeof LINES)[number]) => {
    const widest = Math.max(...props.readouts.map(readout => estimateTextWidth(readout[part], variant, fontScale)));
    // Wrapped lines break between words, and so run short.
    return (widest <= textWidth ? 1 : Math.ceil(widest / (textWidth * 0.85))) * typeScale[variant].lineHeight * fontScale;
  };
  return (
    <Row fill="page" padY={6} style={{borderRadius: RADIUS}}>
      <StepButton {...props} days={-1} />
      <Column testID="ribbon-readout" grow accessible>
        {LINES.map(line => (
          <Column key={line.part} justify="center" style={{minHeight: heightOf(line)}}>
            <Text variant={line.variant} color={line.color} centered>
              <LiveText {...props} part={line.part} />
            </Text>
          </Column>
        ))}
      </Column>
      <StepButton {...props} days={1} />
    </Row>
  );
};
