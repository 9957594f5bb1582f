import {findCautions} from 'river/cautions';
import {days} from 'tests/sampleData';
import {notation, read, TODAY} from 'tests/support/words';
import {BAND_NAMES, describeShare, explainBand} from 'wording/bands';
import {describeCaution} from 'wording/cautions';
import {changeText, percentText} from 'wording/display';

const explain = reading => explainBand(reading, TODAY, notation);
const cautions = (reading, km = 2) => findCautions(km, reading, TODAY).map(caution => describeCaution(caution, notation));

describe('context', () => {
  test('91×100, 160 is 160% and high relative', () => {
    expect(read(days(91, 100), 160).context).toEqual({
      latest: 160,
      latestDate: '2026-11-22',
      baselineMedian: 100,
      pctOfMedian: 160,
      change1d: 60,
      change3d: 60,
      band: 'high_relative',
    });
  });

  test('91×0.2, 0.3 is exactly 150%, whatever floats make of it', () => {
    const {band, pctOfMedian} = read(days(91, 0.2), 0.3).context;
    expect([band, percentText(pctOfMedian)]).toEqual(['high_relative', '150%']);
  });

  test('91×2, 2.3 is exactly +15% over three days, and rising', () => {
    const {band, change3d} = read(days(91, 2), 2.3).context;
    expect([band, changeText(change3d, 3)]).toEqual(['rising', '+15%']);
  });

  test('91×6, 6.3 is exactly +5% in a day, and changing', () => {
    const {band, change1d} = read(days(91, 6), 6.3).context;
    expect([band, changeText(change1d, 1)]).toEqual(['changing', '+5%']);
  });

  test('a fall of exactly 10% over three days is changing, and a little less is steady', () => {
    expect(read(days(89, 100), 96, 93, 90).context.band).toBe('changing');
    expect(read(days(89, 100), 96, 93, 90.01).context.band).toBe('steady');
  });

  test('91×100, 149.6 is rising, and never shown as 150%', () => {
    const {context} = read(days(91, 100), 149.6);
    expect([context.band, describeShare(context, null, 'median')]).toEqual(['rising', '149.6% of median']);
  });

  test('89×100, 400, 250, 130 is rising, and the explanation owns up to the fall', () => {
    const reading = read(days(89, 100), 400, 250, 130);
    expect(reading.context.band).toBe('rising');
    expect(explain(reading)).toContain('flow fell 48% from the day before, and was 30% higher than three days earlier.');
  });

  test('89×100, 90, null, 120 looks back by calendar day', () => {
    const reading = read(days(89, 100), 90, null, 120);
    expect(reading.context).toMatchObject({change1d: null, change3d: 20, band: 'rising'});
    expect(explain(reading)).toContain('The 1-day change could not be measured');
  });

  test('88×100, null, 100, null, 145 is steady, and says that movement could not be measured', () => {
    const reading = read(days(88, 100), null, 100, null, 145);
    expect(reading.context).toMatchObject({change1d: null, change3d: null, band: 'steady'});
    expect(explain(reading)).toContain('movement could not be measured');
  });

  test('13 values are not enough, and 14 are', () => {
    const {context} = read(days(13, 100));
    expect(context).toMatchObject({latest: 100, baselineMedian: null, pctOfMedian: null});
    expect(BAND_NAMES[context.band]).toBe('Not enough data');
    expect(read(days(14, 100)).context.band).toBe('steady');
  });

  test('an even count of values has the mean of the middle two as its median', () => {
    expect(read(days(7, 9), days(7, 100), null).context.baselineMedian).toBe(54.5);
  });

  test.each([
    [80, 'high_relative', 'flowing in a mostly dry bed'],
    [0.1, 'high_relative', 'flowing in a mostly dry bed'],
    [0.01, 'steady', 'a trace of flow'],
    [0, 'steady', 'no modeled flow'],
  ])('91×0, %d has no percent and is %s: "%s"', (latest, band, words) => {
    const reading = read(days(91, 0), latest);
    expect(reading.context).toMatchObject({baselineMedian: 0, pctOfMedian: null, band});
    expect(explain(reading)).toContain('Dry on most of the last 92 days, so there is no percent.');
    expect(describeShare(reading.context, null)).toContain(words);
  });

  test('a river that dried for a few days and flows again says so, though its band is steady', () => {
    const reading = read(days(87, 100), 0, 0, 0, 0, 90);
    expect(reading.context.band).toBe('steady');
    expect(explain(reading)).toContain('On 22 Nov flow rose from zero.');
  });

  test('91×0.01, 0.02 is 200% and high relative, with the small-flow caution', () => {
    const reading = read(days(91, 0.01), 0.02);
    expect(reading.context).toMatchObject({pctOfMedian: 200, band: 'high_relative'});
    expect(cautions(reading)).toEqual([expect.stringContaining('minor stream')]);
    expect(cautions(read(days(92, 1)))).toEqual([]);
  });

  test('82×100, 10×null is steady, with a notice that the latest value is 11 days old', () => {
    const reading = read(days(82, 100), days(10, null));
    expect(reading.context).toMatchObject({latestDate: '2026-11-12', band: 'steady'});
    expect(cautions(reading)).toEqual(['The latest value is 11 days old.']);
    expect(cautions(read(days(91, 100), null))).toEqual([]);
    expect(cautions(read(days(90, 100), null, null))).toEqual(['The latest value is 3 days old.']);
  });

  test('exactly 5 km is not over 5 km', () => {
    const at = km => cautions(null, km);
    expect([at(5), at(5.001)]).toEqual([[], ['Cell may represent a different river.']]);
  });
});
