import {Column, Row, Text} from 'components/core';
import {useContentSize} from 'hooks/useContentSize';
import {estimateTextWidth} from 'theme/typography';

export interface Figure {
  label: string;
  value: string;
  note?: string;
}

const COLUMN_GAP = 8;

/** A grid of figures under their labels. It drops columns until no figure has to break. */
export const Figures = ({figures, columns}: {figures: Figure[]; columns: number}) => {
  const {width, fontScale} = useContentSize();
  const widest = Math.max(...figures.flatMap(({label, value}) => [estimateTextWidth(value, 'figure', fontScale), estimateTextWidth(label, 'label', fontScale) * 1.3]));
  const fitting = Math.max(1, Math.min(columns, Math.floor(width / (widest + COLUMN_GAP))));
  return (
    <Row wrap align="flex-start" style={{rowGap: 10}}>
      {figures.map(({label, value, note}) => (
        <Column key={label} accessible style={{width: `${Math.floor(100 / fitting)}%`}}>
          <Text variant="label">{label}</Text>
          <Text variant="figure">{value}</Text>
          {note !== undefined && (
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
};
