import { detectCountry, getPhoneProblem, parsePhoneNumber } from './phoneNumber';

describe('parsePhoneNumber', () => {
  it.each([
    ['direction marks', '\u202d+44 7400 123456\u202c', 'GB', '+447400123456'],
    ['no-break spaces', '+44\u00a07400\u202f123456', 'GB', '+447400123456'],
    ['a bracketed national prefix', '+44 (0)7400-123.456', 'GB', '+447400123456'],
    ['a tel: prefix', 'tel:+447400123456', 'GB', '+447400123456'],
    ['full-width characters', '＋４４ ７４００ １２３４５６', 'JP', '+447400123456'],
    ['Arabic-Indic digits', '٠٧٤٠٠١٢٣٤٥٦', 'GB', '+447400123456'],
    ['another country selected', '+44 7400 123456', 'TR', '+447400123456'],
    ['00 where the international prefix is 011', '0044 7400 123456', 'US', '+447400123456'],
    ['a national prefix', '0501 234 56 78', 'TR', '+905012345678'],
    ['a calling code and a national prefix', '+90 0501 234 56 78', 'TR', '+905012345678'],
    ['an international prefix', '0090 501 234 56 78', 'TR', '+905012345678'],
    ['a calling code without a plus sign', '90 501 234 56 78', 'TR', '+905012345678'],
  ] as const)('accepts a number with %s', (_, input, country, expected) => {
    expect(parsePhoneNumber(input, country)).toBe(expected);
  });

  it.each([
    [' ', 'empty'],
    ['7400', 'tooShort'],
    ['7400 123456 789', 'tooLong'],
    ['+999 123456789', 'invalid'],
    ['call me', 'invalid'],
  ])('refuses "%s" as %s', (input, expected) => {
    expect(parsePhoneNumber(input, 'GB')).toBeUndefined();
    expect(getPhoneProblem(input, 'GB')).toBe(expected);
  });
});

describe('detectCountry', () => {
  it('finds the country of an international number', () => {
    expect(detectCountry('\u202d+90 501')).toBe('TR');
  });

  it('finds no country in a national number', () => {
    expect(detectCountry('0501 234 56 78')).toBeUndefined();
  });
});
