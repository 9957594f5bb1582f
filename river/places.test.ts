import {labelPlaces, suggestName} from 'river/places';

const labels = (...results) => labelPlaces(results.map(result => ({districts: [], ...result}))).map(place => place.label);

test('a label skips missing and repeated parts', () => {
  expect(labels({name: 'Singapore', country: 'Singapore'}, {name: 'New York', region: 'New York', country: 'United States'})).toEqual(['Singapore', 'New York, United States']);
});

test('only twins gain their district', () => {
  const twin = district => ({name: 'Anchorage', districts: [district], region: 'Maryland'});
  expect(labels(twin('Talbot'), twin('Anne Arundel'), {...twin('Jefferson'), region: 'Kentucky'})).toEqual([
    'Anchorage, Talbot, Maryland',
    'Anchorage, Anne Arundel, Maryland',
    'Anchorage, Kentucky',
  ]);
});

test.each([
  [
    'the first level that differs',
    [
      ['Kent', 'Swale', 'A'],
      ['Kent', 'Thanet', 'B'],
    ],
    ['Swale', 'Thanet'],
  ],
  [
    'the last level',
    [
      ['Kent', undefined, 'A'],
      ['Kent', undefined, 'B'],
    ],
    ['A', 'B'],
  ],
  [
    'a level of their own',
    [
      ['Kent', 'Swale'],
      ['Kent', 'Thanet'],
      ['Essex', 'Rochford'],
    ],
    ['Swale', 'Thanet', 'Essex'],
  ],
  [
    'two levels where one will not do',
    [
      ['X', 'P'],
      ['X', 'Q'],
      ['Y', 'P'],
    ],
    ['P, X', 'Q', 'Y'],
  ],
  [
    'no district that repeats the name',
    [
      ['Ash', 'P'],
      ['Kent', 'Q'],
    ],
    ['P', 'Kent'],
  ],
])('twins gain %s', (_, twins, gained) => {
  expect(labels(...twins.map(districts => ({name: 'Ash', districts})))).toEqual(gained.map(district => `Ash, ${district}`));
});

test('a name drops trailing parts until it fits, and never cuts an emoji', () => {
  expect(suggestName('Düsseldorf, North Rhine-Westphalia, Germany')).toBe('Düsseldorf, North Rhine-Westphalia');
  expect(suggestName(`${'a'.repeat(39)}👨‍👩‍👧🌊, Wales`)).toBe(`${'a'.repeat(39)}👨‍👩‍👧`);
});
