import {markerPercentSchema, nameFormSchema, noteFormSchema, querySchema} from 'wording/inputs';

const read = (schema, input) => {
  const result = schema.safeParse(input);
  return result.success ? result.data : result.error.issues[0].message;
};

test.each(['Bad Säckingen', ' Bad  Säckingen ', 'Bad\u00a0Säckingen', '\ufeffBad\tSa\u0308ckingen\r\n', 'Bad Säc\u00adkingen\u200b', '\u202aBad Säckingen\u202c\ud83d'])(
  '%j is typed text for one place',
  typed => {
    expect(read(querySchema, typed)).toBe('Bad Säckingen');
    expect(read(nameFormSchema, {name: typed})).toEqual({name: 'Bad Säckingen'});
  },
);

test('a query reads the same from a keyboard with smart punctuation, while a name keeps it', () => {
  expect(['Coeur d’Alene', 'Stratford–upon–Avon', 'Bonn， Germany'].map(typed => read(querySchema, typed))).toEqual(["Coeur d'Alene", 'Stratford-upon-Avon', 'Bonn, Germany']);
  expect(read(nameFormSchema, {name: 'Anna’s weir'})).toEqual({name: 'Anna’s weir'});
});

test('a query has 2–100 characters once tidied', () => {
  expect(read(querySchema, ' a  ')).toBe('Type at least 2 characters.');
  expect(read(querySchema, `  ${'a'.repeat(100)}  `)).toHaveLength(100);
  expect(read(querySchema, 'a'.repeat(101))).toContain('at most 100');
  expect(read(querySchema, 'a'.repeat(2_000_000))).toContain('at most 100');
});

test('a name has 1–40 characters, and an emoji counts as one', () => {
  expect(read(nameFormSchema, {name: ' \u200b '})).toBe('Enter a name of 1–40 characters.');
  expect(read(nameFormSchema, {name: '🇩🇪'.repeat(40)})).toEqual({name: '🇩🇪'.repeat(40)});
  expect(read(nameFormSchema, {name: 'a'.repeat(41)})).toContain('at most 40');
});

test('a note with thousands of accents on one letter is not a short note', () => {
  expect(read(noteFormSchema, {text: `a${'\u0301'.repeat(25_000)}`})).toContain('too many accents');
});

test('a note is kept exactly as typed, up to 2000 characters', () => {
  const text = `  two\n\nlines ${'🌊'.repeat(1987)}`;
  expect(read(noteFormSchema, {text})).toEqual({text});
  expect(read(noteFormSchema, {text: `${text}!`})).toContain('over 2000');
});

test.each([
  [' 150 ', 150],
  ['150%', 150],
  ['150\u00a0%', 150],
  ['１５０％', 150],
  ['١٥٠٪', 150],
  ['۱۵۰', 150],
  ['𝟙𝟝𝟘', 150],
  ['%150', 150],
  ['50', 50],
  ['500', 500],
])('a marker of %j is %d', (typed, pct) => expect(read(markerPercentSchema, typed)).toBe(pct));

test.each(['', '49', '501', '150.5', '1,50', '1e2', '0x96', '-150', '1 50', 'high'])('a marker of %j is refused, with the range', typed => {
  expect(read(markerPercentSchema, typed)).toBe('Enter a whole number from 50 to 500.');
});
