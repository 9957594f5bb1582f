const signed = (degrees, decimals = 5) => degrees.toFixed(decimals);
const letter = (degrees, letters) => letters[degrees < 0 ? 1 : 0];

const withMinutes = degrees => {
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  return `${Math.floor(thousandths / 60_000)} ${((thousandths % 60_000) / 1000).toFixed(3)}`;
};

const withSeconds = (degrees, [minute, second] = `'"`) => {
  const tenths = Math.round(Math.abs(degrees) * 36_000);
  return `${Math.floor(tenths / 36_000)}°${Math.floor(tenths / 600) % 60}${minute}${((tenths % 600) / 10).toFixed(1)}${second}`;
};

const plain = ({lat, lon}) => `${signed(lat)},${signed(lon)}`;
const sexagesimal = ({lat, lon}, marks) => `${withSeconds(lat, marks)}${letter(lat, 'NS')} ${withSeconds(lon, marks)}${letter(lon, 'EW')}`;
const inScript = (text, zero) => text.replace(/\d/g, digit => String.fromCodePoint(zero.codePointAt(0) + Number(digit)));

export const COORDINATE_FORMS = {
  'decimal degrees': ({lat, lon}) => `${signed(lat)}, ${signed(lon)}`,
  'a space and a true minus': ({lat, lon}) => `${signed(lat)} ${signed(lon)}`.replace(/-/g, '−'),
  brackets: point => `(${plain(point)})`,
  'decimal commas': ({lat, lon}) => `${signed(lat)}; ${signed(lon)}`.replace(/\./g, ','),
  directions: ({lat, lon}) => `${signed(Math.abs(lat))}° ${letter(lat, 'NS')}, ${signed(Math.abs(lon))}° ${letter(lon, 'EW')}`,
  'longitude first': ({lat, lon}) => `${signed(Math.abs(lon))}${letter(lon, 'EW')} ${signed(Math.abs(lat))}${letter(lat, 'NS')}`,
  seconds: point => sexagesimal(point),
  'curly quotes': point => sexagesimal(point, '’”'),
  primes: point => sexagesimal(point, '′″'),
  'signed seconds': ({lat, lon}) => [lat, lon].map(degrees => `${degrees < 0 ? '-' : ''}${withSeconds(degrees)}`).join(', '),
  minutes: ({lat, lon}) => `${letter(lat, 'NS')}${withMinutes(lat)} ${letter(lon, 'EW')}${withMinutes(lon)}`,
  'Arabic digits': point => inScript(plain(point), '٠').replace(/\./g, '٫').replace(',', '، '),
  'Devanagari digits': point => inScript(plain(point), '०'),
  'full-width digits': point => plain(point).replace(/./g, character => String.fromCodePoint(character.codePointAt(0) + 0xfee0)),
};

export const LINK_FORMS = {
  geo: point => `geo:${plain(point)};u=35?z=12`,
  'geo with a label': point => `geo:0,0?q=${plain(point)}(Put-in)`,
  'Google pin': ({lat, lon}) => `https://www.google.com/maps/place/Weir/@1.5,2.5,17z/data=!3m1!4b1!8m2!3d${signed(lat)}!4d${signed(lon)}!16s`,
  'Google query': point => `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(plain(point))}`,
  'Google seconds': point => `https://www.google.de/maps/place/${encodeURIComponent(sexagesimal(point)).replace('%20', '+')}/@1.5,2.5,17z`,
  'Google centre': point => `https://www.google.co.uk/maps/@${plain(point)},14z`,
  'Apple pin': point => `https://maps.apple.com/?ll=${plain(point)}&q=Dropped%20Pin`,
  'Apple place': point => `https://maps.apple.com/place?coordinate=${plain(point)}&name=Weir`,
  'OpenStreetMap pin': ({lat, lon}) => `https://www.openstreetmap.org/?mlat=${signed(lat)}&mlon=${signed(lon)}#map=12/1.5/2.5`,
  'OpenStreetMap centre': ({lat, lon}) => `https://www.openstreetmap.org/#map=12/${signed(lat)}/${signed(lon)}&layers=C`,
};
