const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
const ARABIC_SIGNS: Record<string, string> = {'٫': '.', '،': ',', '؛': ';', '٪': '%'};

// Unicode gives every script ten digits in a row from zero, and some of those rows adjoin.
const digitValue = (digit: string): number => {
  const code = digit.codePointAt(0) ?? 0;
  let start = code;
  while (DIGIT.test(String.fromCodePoint(start - 1))) {
    start -= 1;
  }
  return (code - start) % 10;
};

/** Writes the digits of any script, and the Arabic signs that go with them, in ASCII. */
export const plainNumbers = (text: string): string => text.replace(FOREIGN_DIGITS, digit => String(digitValue(digit))).replace(/[٫،؛٪]/g, sign => ARABIC_SIGNS[sign] ?? sign);
