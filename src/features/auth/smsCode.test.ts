import { readCodeInput } from './smsCode';

it.each([
  ['Arabic-Indic digits', '١٢٣٤٥٦'],
  ['Persian digits', '۱۲۳۴۵۶'],
  ['Devanagari digits', '१२३४५६'],
  ['mathematical digits', '𝟭𝟮𝟯𝟰𝟱𝟲'],
  ['a space', '123 456'],
  ['pairs', '12-34-56'],
  ['direction marks', '\u202d123456\u202c'],
  ['its SMS around it', 'Valid for 5 minutes: 123456 is your Floodlight code.'],
])('reads a code with %s', (_, text) => {
  expect(readCodeInput('', text)).toBe('123456');
});

it('appends a typed digit', () => {
  expect(readCodeInput('12', '12٣')).toBe('123');
});

it('removes a deleted digit', () => {
  expect(readCodeInput('123456', '12345')).toBe('12345');
});

it('replaces a partial code with a pasted one', () => {
  expect(readCodeInput('98', '98123 456')).toBe('123456');
});

it('starts again with a digit that is typed after a full code', () => {
  expect(readCodeInput('123456', '1234567')).toBe('7');
});
