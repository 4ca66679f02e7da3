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
    ['Sample,', 'Ada Q. Sample'],
    ['Sample, Ada', 'Ada Q. Sample'],
    ['  ＡＤＡ  ', 'Ada Q. Sample'],
    ["o'brien", 'Aoife O’Brien'],
    ['xamp', 'Renée Example'],
    ['小明', '王小明'],
    ['민수', '김민수'],
  ])('finds the query %s in %s', (query, expected) => {
    expect(index.search(query)).toEqual([expected]);
  });

  it.each([
    ['이수진', 'ㅇ 이 잇 이수 이숮 이수지 이수진'],
    ['김민지', 'ㄱ 기 김 김ㅁ 김미 김민 김믽 김민지'],
    ['최경희', 'ㅊ 초 최 쵝 최겨 최경 최경ㅎ 최경흐 최경희'],
    ['권철호', 'ㄱ 구 궈 권 권ㅊ 권처 권철 권첧 권철호'],
  ])('finds %s at each key of a Korean keyboard', (name, queries) => {
    const nameIndex = createIndex([name]);
    expect(queries.split(' ').filter((query) => nameIndex.search(query).length !== 1)).toEqual([]);
  });

  it('ranks a Hangul syllable as typed before its continuations, which `filter` omits', () => {
    const nameIndex = createIndex(['이민수', '이수진', '임이모']);
    expect(nameIndex.search('임')).toEqual(['임이모', '이민수']);
    expect(nameIndex.filter('임')).toEqual(['임이모']);
  });

  it('requires every word to match the same item', () => {
    expect(index.search('ada tester')).toEqual([]);
  });

  it('keeps a comma that is inside a word or stands alone', () => {
    const textIndex = createIndex(['1,000 euros', '1 of 2000']);
    expect(textIndex.filter('1,000')).toEqual(['1,000 euros']);
    expect(textIndex.filter(',')).toEqual(['1,000 euros']);
  });

  it('ranks a name that starts with the query and its comma first', () => {
    expect(createIndex(['Acme Ink', 'Acme, Inc.']).search('acme,  in')).toEqual([
      'Acme, Inc.',
      'Acme Ink',
    ]);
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

describe('other spellings and typing errors', () => {
  const index = createIndex([
    'Anne-Marie Roy',
    'Aoife O’Brien',
    'Hans Schroeder',
    'Jan van der Berg',
    'John Smith',
    'Jürgen Müller',
    'Katherine Moss',
    'Søren Ågård',
    'ヤマダ タロウ',
    'さとう はなこ',
  ]);

  it.each([
    ['mueller', 'Jürgen Müller'],
    ['MUE', 'Jürgen Müller'],
    ['jurgen mueller', 'Jürgen Müller'],
    ['meuller', 'Jürgen Müller'],
    ['Schröder', 'Hans Schroeder'],
    ['soeren aagaard', 'Søren Ågård'],
    ['obrien', 'Aoife O’Brien'],
    ['obrian', 'Aoife O’Brien'],
    ['annemarie', 'Anne-Marie Roy'],
    ['vanderberg', 'Jan van der Berg'],
    ['やまだ', 'ヤマダ タロウ'],
    ['ｻﾄｳ', 'さとう はなこ'],
    ['kathrine', 'Katherine Moss'],
    ['kathri', 'Katherine Moss'],
    ['catherine', 'Katherine Moss'],
    ['cathrine', 'Katherine Moss'],
    ['jhon', 'John Smith'],
    ['jon smtih', 'John Smith'],
  ])('finds the query %s in %s only', (query, expected) => {
    expect(index.search(query)).toEqual([expected]);
    expect(index.filter(query)).toEqual([]);
  });

  it.each([
    ['mueller', ['Zoe Mueller', 'Ada Müller', 'Ada Moeller']],
    ['kathrine', ['Zoe Kathrine', 'Katherine Moss']],
    ['やまだ', ['やまだ', 'ヤマダ']],
    ['lee', ['Lee Roy', 'Ada Lee', 'Leela Roy', 'Kathleen Roy']],
  ])('ranks the exact match of %s first', (query, expected) => {
    expect(createIndex([...expected].reverse()).search(query)).toEqual(expected);
  });

  it.each([
    ['joe', ['Joe Roy'], ['John Roy', 'Josephine Roy']],
    ['mark', ['Mark Roy'], ['Mary Roy', 'Ada Park']],
    ['marti', ['Martin Roy'], ['Marcia Roy', 'Marion Roy']],
    ['bob', [], ['Rob Roy']],
    ['10234', [], ['Member 10235']],
    ['ada@example.org', [], ['ava@example.org']],
    ['김민수', [], ['김민주']],
  ])('does not extend the query %s to other names', (query, expected, otherNames) => {
    expect(createIndex([...otherNames, ...expected]).search(query)).toEqual(expected);
  });

  it.each(['john', 'maria', 'amelie', 'katherine'])('finds %s after any single edit', (name) => {
    const queries = [...name].flatMap((letter, offset) => {
      const [head, tail] = [name.slice(0, offset), name.slice(offset + 1)];
      const edits = ['', 'x', `x${letter}`].map((replacement) => head + replacement + tail);
      return [...edits, head + tail.slice(0, 1) + letter + tail.slice(1)];
    });
    const nameIndex = createIndex([`${name} Roy`]);
    expect(queries.filter((query) => nameIndex.search(`${query} roy`).length === 0)).toEqual([]);
  });

  it.each(['c++ (uk)', '[ada]*', 'ada\\roy', 'x'.repeat(100)])('matches %s literally', (query) => {
    expect(createIndex(['Ada Roy', query]).search(query)).toEqual([query]);
  });

  it('omits a typing error that precedes the tenth exact match, and keeps it with nine', () => {
    const exactNames = Array.from({ length: 9 }, (_, nameIndex) => `Maria ${nameIndex}`);
    expect(createIndex(['Mario', ...exactNames]).search('maria')).toEqual([...exactNames, 'Mario']);
    expect(createIndex(['Mario', ...exactNames, 'Maria']).search('maria')).not.toContain('Mario');
  });

  it('adds no typing errors to ten exact matches, unless those are excluded', () => {
    const exactNames = Array.from({ length: 10 }, (_, nameIndex) => `Maria ${nameIndex}`);
    const nameIndex = createIndex([...exactNames, 'Mario']);
    expect(nameIndex.search('maria')).toEqual(exactNames);
    expect(nameIndex.search('maria', { isIncluded: (name) => name === 'Mario' })).toEqual([
      'Mario',
    ]);
  });
});
