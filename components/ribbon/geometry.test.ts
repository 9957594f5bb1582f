import fc from 'fast-check';

import {chooseDateTicks, indexAt, traceShapes, traceUsual} from 'components/ribbon/geometry';
import {layOutPlot} from 'components/ribbon/layOutPlot';
import {fitDates, fitValues, INSET} from 'components/ribbon/scales';
import {aroundDivider, plottedValue} from 'river/timeline';
import {days, flatSeason, sampleWatchpoint, scriptedReading} from 'tests/sampleData';
import {anyReading, FETCHED_AT} from 'tests/support/arbitraries';
import {notation, PREFERENCES, TODAY} from 'tests/support/words';
import {explainBand} from 'wording/bands';
import {writeBrief} from 'wording/brief';
import {describeOutlookBriefly} from 'wording/outlook';
import {describeDay} from 'wording/readout';

const HEIGHT = 200;
const SEASON = flatSeason([0, 0.5, 2, 900], FETCHED_AT);

const draw = ({timeline, context}, width = 300, isNear = false) => {
  const shown = isNear ? aroundDivider(timeline, 14, 14) : timeline;
  const frame = fitDates(fitValues({timelines: [shown], reference: context.baselineMedian, height: HEIGHT}), [shown], width);
  return {shown, frame, shapes: traceShapes(shown, frame)};
};

const forAnyDrawing = check =>
  fc.assert(fc.property(anyReading, fc.integer({min: 180, max: 700}), fc.boolean(), (reading, width, isNear) => check(draw(reading, width, isNear), reading)));

test('no path or text has NaN, Infinity, undefined or a minus zero', () => {
  forAnyDrawing(({shown, frame, shapes}, reading) => {
    const {context} = reading;
    const texts = [
      ...shown.days.flatMap(day => Object.values(describeDay(day, null, {median: context.baselineMedian, marker: null, notation}))),
      describeOutlookBriefly(reading, TODAY, notation) ?? '',
      writeBrief({watchpoint: sampleWatchpoint(0), reading, season: SEASON, lastError: null, now: FETCHED_AT, isSample: false}, PREFERENCES),
    ];
    expect(texts.join('\n')).not.toMatch(/NaN|Infinity|undefined|null|[−-]0(\.0+)?(%| m)/);
    expect(explainBand(reading, TODAY, notation)).not.toMatch(/normal|safe|danger|flood level/i);
    expect(JSON.stringify([shapes, frame.ticks])).not.toMatch(/NaN|Infinity|null/);
  });
});

test('every value lies inside the plot, on an axis that runs from zero to its last tick', () => {
  forAnyDrawing(({shown, frame, shapes}, {context}) => {
    const values = [context.baselineMedian, ...shown.days.flatMap(day => [plottedValue(day), day.p25, day.p75])].filter(value => value !== null);
    expect(values.filter(value => !(frame.y(value) >= INSET && frame.y(value) <= HEIGHT - INSET))).toEqual([]);
    expect([...shown.days.map(day => frame.x(day.date)), shapes.dividerX].filter(x => !(x >= 0 && x <= frame.width))).toEqual([]);
    expect([frame.ticks[0], frame.y(frame.ticks.at(-1))]).toEqual([0, expect.closeTo(INSET)]);
  });
});

test('a finger reaches every day in order, and the ends select the first and last', () => {
  forAnyDrawing(({shown, frame}) => {
    const everyDay = shown.days.map((_, index) => index);
    const at = x => indexAt(x, frame.width, everyDay.length) + 0;
    expect([...new Set(Array.from({length: frame.width + 1}, (_, x) => at(x)))]).toEqual(everyDay);
    expect(shown.days.map(day => at(frame.x(day.date)))).toEqual(everyDay);
    expect([at(-50), at(frame.width + 50)]).toEqual([0, everyDay.at(-1)]);
  });
});

test('date labels never crowd each other', () => {
  forAnyDrawing(({shown, frame}) => {
    const places = chooseDateTicks(shown, frame, 60).map(frame.x);
    expect(places.length).toBeGreaterThan(0);
    expect(places.filter((x, index) => x - places[index - 1] < 59.99)).toEqual([]);
  });
});

test('lines break at missing days, are never curved, and a lone value is a dot', () => {
  const {shapes, frame} = draw(scriptedReading({history: [5, 6, null, 9, null, 4, 4, 7], median: [3, null, 2, 2]}, FETCHED_AT));
  expect(shapes.history.replace(/[\d.,]/g, '')).toBe('MLMZMLL');
  expect(shapes.dots).toEqual([
    {kind: 'history', x: frame.x('2026-11-18'), y: frame.y(9)},
    {kind: 'forecast', x: frame.x('2026-11-23'), y: frame.y(3)},
  ]);
  expect(shapes.rangeBars).toBe(`M${frame.x('2026-11-23')},${frame.y(2.4)}V${frame.y(3.6)}`);
});

test('the near view refits the axis without an old spike', () => {
  const reading = scriptedReading({history: [10_000, ...days(91, 100)]}, FETCHED_AT);
  expect(draw(reading).frame.ticks.at(-1)).toBe(10_000);
  expect(draw(reading, 300, true).frame.ticks.at(-1)).toBe(120);
});

test('the usual range raises the axis to at most twice the highest other value, is cut off there, and moves no day sideways', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 90_000}), fc.double({min: 0, max: 30, noNaN: true}), fc.constantFrom(1, 35.3147), (flow, times, factor) => {
      const {timeline} = scriptedReading({history: days(92, flow), spread: 0}, FETCHED_AT);
      const request = {timelines: [timeline], reference: flow, convert: value => value * factor, width: 358, height: HEIGHT, fontScale: 1};
      const {frame} = layOutPlot({...request, highestUsual: flow * times});
      const top = frame.ticks.at(-1) / factor;
      expect([top >= flow * Math.min(Math.max(times, 1), 1.25) * 0.999, top <= flow * 2.001]).toEqual([true, true]);
      expect(frame.width).toBe(layOutPlot(request).frame.width);
      const shape = traceUsual(timeline, days(122, {p25: 0, p75: flow * times}), frame);
      expect(Math.min(...shape.match(/(?<=,)-?[\d.]+/g).map(Number))).toBeGreaterThanOrEqual(INSET);
    }),
  );
});
