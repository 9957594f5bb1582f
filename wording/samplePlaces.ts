/** What the demo suggests. The stand-in generates a river to match each. */
export const SAMPLE_PLACES = [
  {query: 'Bonn', shows: 'A large river'},
  {query: 'Memphis', shows: 'A ditch beside a great river'},
  {query: 'Koblenz', shows: 'A tributary near a confluence'},
  {query: 'Passau', shows: 'Two rivers of similar size'},
  {query: 'Kemaman', shows: 'A coast, with the river inland'},
  {query: 'Seven Mile Ford', shows: 'A cell 7 km away'},
  {query: 'Waiyevo', shows: 'A river across the date line'},
  {query: 'Tamanrasset', shows: 'Dry land all round'},
  {query: 'Funafuti', shows: 'No modeled river'},
];
