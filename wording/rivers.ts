import {RiverSize, sizeOf} from 'river/nearby';
import {RiverQuestion} from 'types/records';
import {NearbyFlow} from 'types/river';
import {capitalised, distanceText, paragraph} from 'wording/display';
import {Notation} from 'wording/notation';

export const WHICH_RIVER = 'Which river do you mean?';
export const USE_LARGER = 'Use the larger river';
export const KEEP_NEAREST = 'Keep the nearest';
export const CHECK_THE_RIVER = 'Check the river';

const SIZE_NAMES: Record<RiverSize, string> = {stream: 'stream or ditch', small: 'small river', river: 'river', large: 'large river', very_large: 'very large river'};

export const nameSize = (meanFlow: number): string => capitalised(SIZE_NAMES[sizeOf(meanFlow)]);

export const describeMean = (meanFlow: number, notation: Notation): string => `About ${notation.flow(meanFlow)} on average`;

const sizeAndFlow = (meanFlow: number, notation: Notation): string => `a ${SIZE_NAMES[sizeOf(meanFlow)]} (about ${notation.flow(meanFlow)})`;

export const describeLarger = (larger: NearbyFlow, ownMean: number | null, notation: Notation): string =>
  paragraph(
    ownMean !== null && `This cell is ${sizeAndFlow(ownMean, notation)}.`,
    `${capitalised(sizeAndFlow(larger.meanFlow, notation))} is modeled ${distanceText(larger.distanceKm)} from the place.`,
  );

export const describeQuestion = (question: RiverQuestion, ownMean: number | null, notation: Notation): string =>
  question.state === 'larger_nearby'
    ? describeLarger(question, ownMean, notation)
    : `The model changed its figures for the same past days from about ${notation.flow(question.before)} to ${notation.flow(question.after)}. This cell may now be another river.`;

export const describeQuestionBriefly = ({state}: RiverQuestion): string => (state === 'larger_nearby' ? 'a much larger one is nearby' : 'its modeled flow changed size');
