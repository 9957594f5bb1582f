import {Comparison, Movement} from 'river/movement';
import {changeSizeText, paragraph} from 'wording/display';
import {Notation} from 'wording/notation';

const againstDayBefore = (comparison: Comparison): string | null =>
  comparison.kind === 'changed'
    ? `${comparison.percent > 0 ? 'rose' : 'fell'} ${changeSizeText(comparison.percent, 1)} from the day before`
    : {missing: null, same: 'was the same as the day before', from_zero: 'rose from zero'}[comparison.kind];

const againstThreeDaysBefore = (comparison: Comparison): string | null =>
  comparison.kind === 'changed'
    ? `was ${changeSizeText(comparison.percent, 3)} ${comparison.percent > 0 ? 'higher' : 'lower'} than three days earlier`
    : {missing: null, same: 'was the same as three days earlier', from_zero: 'was up from zero three days earlier'}[comparison.kind];

/** Always dated, so that it stays true of an old value. */
export const describeMovement = (movement: Movement, notation: Notation): string => {
  const day = notation.day(movement.date);
  switch (movement.kind) {
    case 'constant':
      return `Flow ${movement.isDry ? 'stayed at zero' : 'did not change'} from ${notation.day(movement.since)} to ${day}.`;
    case 'dried': {
      const {flow, date} = movement.lastFlow;
      return movement.isDayAfter
        ? `On ${day} flow fell to zero from ${notation.flow(flow)} the day before.`
        : `Flow was zero on ${day}, after ${notation.flow(flow)} on ${notation.day(date)}.`;
    }
    case 'compared': {
      if (movement.dayBefore.kind === 'from_zero' && movement.threeDaysBefore.kind === 'from_zero') {
        return `On ${day} flow rose from zero.`;
      }
      const clauses = [againstDayBefore(movement.dayBefore), againstThreeDaysBefore(movement.threeDaysBefore)];
      const measured = clauses.filter(clause => clause !== null);
      return measured.length === 0
        ? 'Its movement could not be measured, because days are missing.'
        : paragraph(
            `On ${day} flow ${measured.join(', and ')}.`,
            measured.length === 1 && `The ${clauses[0] ? '3-day' : '1-day'} change could not be measured, because a day is missing.`,
          );
    }
  }
};
