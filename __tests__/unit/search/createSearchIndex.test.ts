import { createSearchIndex } from '@clubroom/domain';

const createIndex = (names) => createSearchIndex(names, (name) => name);

describe('createSearchIndex', () => {
  const index = createIndex([
    'Ada Q. Sample',
    'Aoife O’Brien',
    'Jörg Straße',
    'Renée Example',
    'Søren Tester',
    '김민수',
    '王小明',
  ]);

  it.each([
    ['renee', 'Renée Example'],
    ['soren', 'Søren Tester'],
    ['strasse', 'Jörg Straße'],
    ['ada s', 'Ada Q. Sample'],
    ['sample ada', 'Ada Q. Sample'],
    ['  ＡＤＡ  ', 'Ada Q. Sample'],
    ["o'brien", 'Aoife O’Brien'],
    ['xamp', 'Renée Example'],
    ['小明', '王小明'],
    ['민수', '김민수'],
  ])('finds the query %s in %s', (query, expected) => {
    expect(index.search(query)).toEqual([expected]);
  });

  it('requires every word to match the same item', () => {
    expect(index.search('ada tester')).toEqual([]);
  });

  it('returns every item for a blank query', () => {
    expect(index.search(' ')).toHaveLength(7);
  });

  it('ranks prefixes, then word starts, then matches inside words', () => {
    const names = ['Hannah Ito', 'Lee Annan', 'Anna Weber', 'Annika Berg'];
    expect(createIndex(names).search('ann')).toEqual([
      'Anna Weber',
      'Annika Berg',
      'Lee Annan',
      'Hannah Ito',
    ]);
    expect(createIndex(names).filter('ann')).toEqual(names);
  });
});
