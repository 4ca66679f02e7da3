import { findHighlightRanges, getSearchTerms, normalizeSearchText } from '@clubroom/domain';
import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from './searchArbitraries';

const getHighlights = (text, query) =>
  findHighlightRanges(text, query).map(({ start, end }) => text.slice(start, end));

const textAndSubstringArbitrary = fc
  .tuple(textArbitrary, fc.nat(12), fc.integer({ min: 1, max: 5 }))
  .map(([text, start, length]) => [text, [...text].slice(start, start + length).join('')]);

describe('findHighlightRanges', () => {
  it.each([
    ['Renée Example', 'renee', ['Renée']],
    ['Rene\u0301 Example', 'rene', ['Rene\u0301']],
    ['Jörg Straße', 'strasse', ['Straße']],
    ['Großstraße Weber', 'weber', ['Weber']],
    ['Straße', 'stras', ['Straß']],
    ['Ada Q. Sample', 'sample ada', ['Ada', 'Sample']],
    ['Banana', 'ana', ['anana']],
    ['😀😀 Ada', 'ada', ['Ada']],
    ['Family 👩‍👩‍👧', '👧', ['👩‍👩‍👧']],
    ['明年的预算表', '预算', ['预算']],
    ['이수진', '잇', ['이수']],
    ['임이모', '임', ['임']],
    ['C++ course', 'c++', ['C++']],
    ['Ada', '.*', []],
    ['Ada', '  ', []],
  ])('highlights %s for the query %s', (text, query, expected) => {
    expect(getHighlights(text, query)).toEqual(expected);
  });

  it.each([
    ['Jürgen Müller', 'mueller', ['Müller']],
    ['Mu\u0308ller, Jörg', 'joerg', ['Jörg']],
    ['Aoife O’Brien', 'obri', ['O’Bri']],
    ['Anne-Marie Roy', 'annemarie', ['Anne-Marie']],
    ['ヤマダ タロウ', 'やまだ', ['ヤマダ']],
    ['Katherine Moss', 'moss kathrine', ['Katherine', 'Moss']],
    ['Jan van der Berg', 'vanderberg', ['van der Berg']],
  ])('with isFuzzy, highlights %s for the query %s', (text, query, expected) => {
    const ranges = findHighlightRanges(text, query, true);
    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
    expect(getHighlights(text, query)).not.toEqual(expected);
  });

  it('covers every word of a query that is a substring of the text', () => {
    fc.assert(
      fc.property(textAndSubstringArbitrary, ([text, query]) => {
        const highlights = getHighlights(text, query).map(normalizeSearchText).join('');
        for (const term of getSearchTerms(query)) expect(highlights).toContain(term);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns sorted, disjoint ranges that split no surrogate pair', () => {
    fc.assert(
      fc.property(textAndSubstringArbitrary, ([text, query]) => {
        let previousEnd = -1;
        for (const { start, end } of findHighlightRanges(text, query)) {
          expect(start).toBeGreaterThan(previousEnd);
          expect(end).toBeGreaterThan(start);
          expect(text.slice(start, end)).not.toMatch(/\p{Surrogate}/u);
          previousEnd = end;
        }
        expect(previousEnd).toBeLessThanOrEqual(text.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('locates a word exactly, whatever folding does to the text around it', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
        expect(findHighlightRanges(`${prefix} Wójcik ${suffix}`, 'wojcik')).toEqual([
          { start: prefix.length + 1, end: prefix.length + 7 },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
