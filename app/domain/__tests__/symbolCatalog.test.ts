import { SYMBOL_GROUPS, searchSymbols, suggestSymbols } from '../symbolCatalog';
import vocabulary from '../vocabulary.json';

const catalogSymbols = SYMBOL_GROUPS.flatMap((group) => group.symbols);

function searchNames(query: string): string[] {
  return searchSymbols(query).map((symbol) => symbol.name);
}

function suggestNames(label: string): string[] {
  return suggestSymbols(label).map((symbol) => symbol.name);
}

describe('SYMBOL_GROUPS', () => {
  it('lists each symbol name once', () => {
    const names = catalogSymbols.map((symbol) => symbol.name);

    expect(names).toEqual([...new Set(names)]);
  });

  it('lists the symbol of every seed card under the label of that card', () => {
    const seedCards = vocabulary.categories.flatMap((category) => category.cards);
    const catalogCards = catalogSymbols.map(({ name, label }) => ({ label, symbol: name }));

    expect(catalogCards).toEqual(expect.arrayContaining(seedCards));
  });
});

describe('searchSymbols', () => {
  it.each([
    ['grandma', 'grandma'],
    ['nana', 'grandma'],
    ['granny', 'grandma'],
    ['puppy', 'dog'],
    ['doggy', 'dog'],
    ['dinosaur', 'dinosaur'],
    ['t-rex', 't-rex'],
    ['potty', 'potty'],
    ['mummy', 'mom'],
    ['nappy', 'diaper'],
    ['biscuit', 'cookie'],
    ['3', 'three'],
  ])('ranks first for "%s" the symbol %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('finds every symbol by its label', () => {
    const unmatchedSymbols = catalogSymbols.filter(
      (symbol) => !searchSymbols(symbol.label).includes(symbol),
    );

    expect(unmatchedSymbols).toEqual([]);
  });

  it('ranks an exact label, then an exact keyword, then a word prefix', () => {
    expect(searchNames('ball').slice(0, 5)).toEqual([
      'ball',
      'soccer',
      'basketball',
      'baseball',
      'balloon',
    ]);
  });

  it('matches the prefix of a later word', () => {
    expect(searchNames('truc')).toContain('fire-truck');
  });

  it('does not match the middle of a word', () => {
    expect(searchNames('rain')).not.toContain('train');
  });

  it.each([
    ['dogs', 'dog'],
    ['puppies', 'dog'],
    ['cookies', 'cookie'],
    ['buses', 'bus'],
    ['bubble', 'bubbles'],
    ['cherry', 'cherries'],
  ])('matches the singular or plural "%s" to %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['letter case', 'PIZZA', 'pizza'],
    ['accents', 'mamá', 'mom'],
    ['outer spaces', '  pizza ', 'pizza'],
    ['apostrophes', 'don’t like', 'dont-like'],
    ['hyphens', 'ice-cream', 'ice-cream'],
  ])('ignores %s', (_difference, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['🦖', 't-rex'],
    ['❤️', 'i-love-you'],
    ['👍🏽', 'i-like'],
  ])('matches the emoji %s to %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('matches a group title', () => {
    expect(searchNames('animals')).toContain('giraffe');
  });

  it('matches single words when the whole query matches nothing', () => {
    expect(searchNames('red truck')).toEqual(['truck', 'red']);
  });

  it('returns a symbol once when its label and its keywords both match', () => {
    expect(searchNames('dog').filter((name) => name === 'dog')).toHaveLength(1);
  });

  it.each(['', '   ', '?!', 'xqzv'])('returns no symbols for "%s"', (query) => {
    expect(searchSymbols(query)).toEqual([]);
  });
});

describe('suggestSymbols', () => {
  it.each([
    ['Grandma Rose', 'grandma'],
    ['my red truck', 'truck'],
    ['dinosaur', 'dinosaur'],
    ['puppy', 'dog'],
    ['I want juice please', 'juice'],
  ])('ranks first for "%s" the symbol %s', (label, expectedName) => {
    expect(suggestNames(label)[0]).toBe(expectedName);
  });

  it('ranks a phrase above its single words', () => {
    expect(suggestNames('my fire truck').slice(0, 2)).toEqual(['fire-truck', 'truck']);
  });

  it('matches a possessive', () => {
    expect(suggestNames("Nana's car")).toContain('grandma');
  });

  it('completes the last word', () => {
    expect(suggestNames('my tramp')).toEqual(['trampoline']);
  });

  it('ignores filler words', () => {
    expect(suggestNames('go to the zoo please')).toEqual(['zoo']);
  });

  it('matches a filler word that is the whole label', () => {
    expect(suggestNames('Please')).toEqual(['please']);
  });

  it('returns at most 8 symbols', () => {
    expect(suggestSymbols('fruit')).toHaveLength(8);
  });

  it.each(['', '   '])('returns no symbols for the blank label "%s"', (label) => {
    expect(suggestSymbols(label)).toEqual([]);
  });
});
