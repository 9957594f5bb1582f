import {labelPlaces, rephraseQuery, suggestName} from 'river/places';

const labels = (...results) => labelPlaces(results).map(place => place.label);

test('a label skips missing and repeated parts', () => {
  expect(labels({name: 'Singapore', country: 'Singapore'}, {name: 'New York', region: 'New York', country: 'United States'})).toEqual(['Singapore', 'New York, United States']);
});

test('only twins gain their district', () => {
  const twin = district => ({name: 'Anchorage', district, region: 'Maryland'});
  expect(labels(twin('Talbot'), twin('Anne Arundel'), {...twin('Jefferson'), region: 'Kentucky'})).toEqual([
    'Anchorage, Talbot, Maryland',
    'Anchorage, Anne Arundel, Maryland',
    'Anchorage, Kentucky',
  ]);
});

test('a name drops trailing parts until it fits, and never cuts an emoji', () => {
  expect(suggestName('Düsseldorf, North Rhine-Westphalia, Germany')).toBe('Düsseldorf, North Rhine-Westphalia');
  expect(suggestName(`${'a'.repeat(39)}👨‍👩‍👧🌊, Wales`)).toBe(`${'a'.repeat(39)}👨‍👩‍👧`);
});

test.each([
  ['New York, NY', 'New York'],
  ['New York NY', 'New York'],
  ['London,UK', 'London'],
  ['Portland Oregon', 'Portland, Oregon'],
  ['Bonn', null],
  ['A, Germany', null],
])('%s is tried again as %s', (query, rephrased) => expect(rephraseQuery(query)).toBe(rephrased));
