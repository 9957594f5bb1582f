import {Caution} from 'river/cautions';
import {RIVER_FROM} from 'river/thresholds';
import {Notation} from 'wording/notation';

export const describeCaution = (caution: Caution, notation: Notation): string => {
  switch (caution.kind) {
    case 'overdue':
      return `The latest value is ${caution.days} days old.`;
    case 'far_cell':
      return 'Cell may represent a different river.';
    case 'small_flow':
      return `The recent median is under ${notation.flow(RIVER_FROM).replace('.00', '')}. This may be a minor stream, and percentages swing easily.`;
  }
};
