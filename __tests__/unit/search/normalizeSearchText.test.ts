import { normalizeSearchText } from '@clubroom/domain';
import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from './searchArbitraries';

describe('normalizeSearchText', () => {
  it.each([
    ['Renée', 'renee'],
    ['Rene\u0301e', 'renee'],
    ['Søren', 'soren'],
    ['Straße', 'strasse'],
    ['STRAẞE', 'strasse'],
    ['Łukasz Đorđević', 'lukasz dordevic'],
    ['İpek Işık', 'ipek isik'],
    ['Nguyễn', 'nguyen'],
    ['Ægir Þór', 'aegir thor'],
    ['ΟΔΥΣΣΈΑΣ', 'οδυσσεασ'],
    ['Οδυσσέας', 'οδυσσεασ'],
    ['Пётр', 'петр'],
    ['مُحَمَّـد', 'محمد'],
    ['שָׁלוֹם', 'שלום'],
    ['Ａｄａ', 'ada'],
    ['O’Brien O‘Brien OʼBrien O`Brien O´Brien', "o'brien o'brien o'brien o'brien o'brien"],
    ['Anne\u2010Marie Anne\u2011Marie Anne\u2013Marie', 'anne-marie anne-marie anne-marie'],
    ['Jahres\u00ADbudget', 'jahresbudget'],
    ['明年的预算表', '明年的预算表'],
    ['C++', 'c++'],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('folds half-width katakana to full width', () => {
    expect(normalizeSearchText('ﾔﾏﾀﾞ')).toBe(normalizeSearchText('ヤマダ'));
  });

  it('folds the kaf and yeh of a Persian keyboard to those of an Arabic one', () => {
    expect(normalizeSearchText('\u06A9\u0631\u06CC\u0645')).toBe('\u0643\u0631\u064A\u0645');
  });

  it('keeps the vowel signs that distinguish Devanagari names', () => {
    expect(normalizeSearchText('रीना')).not.toBe(normalizeSearchText('रानी'));
  });

  it('ignores the order in which a Thai vowel and tone were typed', () => {
    expect(normalizeSearchText('ก\u0E49\u0E38ง')).toBe(normalizeSearchText('ก\u0E38\u0E49ง'));
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const normalizedText = normalizeSearchText(text);
        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives one result for composed, decomposed and lower-case text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        for (const variant of [text.normalize('NFC'), text.normalize('NFD'), text.toLowerCase()]) {
          expect(normalizeSearchText(variant)).toBe(normalizeSearchText(text));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('folds each code point to the same length in any context', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const foldedCodePoints = Array.from(text, normalizeSearchText).join('');
        expect(normalizeSearchText(text)).toHaveLength(foldedCodePoints.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
