import {findFlowChange} from 'river/riverCheck';
import {days, scriptedReading} from 'tests/sampleData';
import {NOW, read} from 'tests/support/words';

test('a cache that shares fewer than 14 days with the reply cannot show that it is another river', () => {
  const sharing = count => findFlowChange(scriptedReading({history: days(92, 1800)}, NOW - (92 - count) * 86_400_000).timeline, read(days(92, 18)).timeline);
  expect([sharing(14), sharing(13), sharing(0)]).toEqual([{state: 'flow_changed', before: 1800, after: 18}, null, null]);
});
