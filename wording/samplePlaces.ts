/** What the demo suggests. The stand-in generates a river to match each. */
export const SAMPLE_PLACES = [
  {query: 'Bonn', shows: 'A large river at its usual level'},
  {query: 'Memphis', shows: 'A ditch beside a great river'},
  {query: 'Koblenz', shows: 'A tributary, above usual'},
  {query: 'Passau', shows: 'Two similar rivers, below usual'},
  {query: 'Düsseldorf', shows: 'Much below usual'},
  {query: 'Kemaman', shows: 'A coast; the river inland is much above usual'},
  {query: 'Makoua', shows: 'No past years'},
  {query: 'Seven Mile Ford', shows: 'A cell 7 km away'},
  {query: 'Waiyevo', shows: 'A river across the date line'},
  {query: 'Tamanrasset', shows: 'Dry land all round'},
  {query: 'Funafuti', shows: 'No modeled river'},
];
