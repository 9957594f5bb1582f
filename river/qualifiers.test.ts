import {rankByQualifier, splitQuery} from 'river/qualifiers';

test.each([
  ['Bonn', []],
  ['A, Germany', []],
  ['Dover, Kent, UK', ['Dover']],
  ['Charleston West Virginia', ['Charleston']],
  ['New York New York', ['New York', 'New']],
  ['Dover New Hampshire United States', ['Dover New Hampshire', 'Dover']],
  ['one two three four five six', ['one two three four five', 'one two three four', 'one two three']],
])('the town in %j may be %j', (query, towns) => expect(splitQuery(query).map(split => split.town)).toEqual(towns));

const places = [
  {id: 'Virginia', districts: [], region: 'Virginia', country: 'United States', countryCode: 'US'},
  {id: 'West Virginia', districts: ['Kanawha County'], region: 'West Virginia', country: 'United States', countryCode: 'US'},
  {id: 'Quebec', districts: [], region: 'Québec', country: 'Canada', countryCode: 'CA'},
];

test.each([
  ['west virginia', 'West Virginia', true],
  ['W.V., U.S.A.', 'West Virginia', true],
  ['Kanawha', 'West Virginia', true],
  ['west vir', 'West Virginia', true],
  ['QC', 'Quebec', true],
  ['quebec canada', 'Quebec', true],
  ['Atlantis, Canada', 'Quebec', false],
  ['we', 'Virginia', false],
])('%j puts %s first', (qualifier, id, isMatch) => {
  const {ranked, hasMatch} = rankByQualifier(places, qualifier);
  expect([ranked[0].id, ranked.length, hasMatch]).toEqual([id, 3, isMatch]);
});
