import catalog from './symbolCatalog.json';
import { normalizeForSearch } from './text';

export interface CatalogSymbol {
  name: string;
  label: string;
  keywords: readonly string[];
}

export interface SymbolGroup {
  title: string;
  symbols: readonly CatalogSymbol[];
}

/** A symbol with its searchable texts, each passed through `normalizeTerm`. */
interface IndexEntry {
  symbol: CatalogSymbol;
  label: string;
  keywords: readonly string[];
  groupTitle: string;
}

export const SYMBOL_GROUPS: readonly SymbolGroup[] = catalog.groups;

const MAX_SUGGESTION_COUNT = 8;
const MAX_PHRASE_WORD_COUNT = 3;
const MIN_SUGGESTION_PREFIX_LENGTH = 2;

const FILLER_WORDS = new Set(
  (
    'a an the my your his her our their some this that i me you we it is am are to of in on at ' +
    'for with and or go get want need like lets can have more please time big little'
  ).split(' '),
);

const PUNCTUATION = /[-.,!?&/():;"\u201c\u201d]/g;
// The emoji presentation selector and the five skin tones.
const EMOJI_MODIFIERS = /\ufe0f|\ud83c[\udffb-\udfff]/g;

function normalizeTerm(text: string): string {
  return normalizeForSearch(text.replace(EMOJI_MODIFIERS, '').replace(PUNCTUATION, ' '));
}

let searchIndex: readonly IndexEntry[] | undefined;

/** Builds the index on first use, which keeps about 2,000 normalizations out of app launch. */
function getSearchIndex(): readonly IndexEntry[] {
  searchIndex ??= SYMBOL_GROUPS.flatMap((group) =>
    group.symbols.map((symbol) => ({
      symbol,
      label: normalizeTerm(symbol.label),
      keywords: symbol.keywords.map(normalizeTerm),
      groupTitle: normalizeTerm(group.title),
    })),
  );
  return searchIndex;
}

function filterSymbols(isMatch: (entry: IndexEntry) => boolean): CatalogSymbol[] {
  return getSearchIndex()
    .filter(isMatch)
    .map((entry) => entry.symbol);
}

function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns `term` with its candidate singular and plural forms. Not all are real words. */
function getInflections(term: string): string[] {
  return removeDuplicates([
    term,
    term.replace(/s$/, ''),
    term.replace(/(s|x|ch|sh|o)es$/, '$1'),
    term.replace(/ies$/, 'y'),
    `${term}s`,
    term.replace(/(s|x|ch|sh|o)$/, '$1es'),
    term.replace(/y$/, 'ies'),
  ]);
}

/** Returns the symbols whose label equals `term`, then those with an equal keyword. */
function findExactMatches(term: string): CatalogSymbol[] {
  const inflections = getInflections(term);
  return [
    ...filterSymbols(({ label }) => inflections.includes(label)),
    ...filterSymbols(({ keywords }) => keywords.some((keyword) => inflections.includes(keyword))),
  ];
}

/** Returns the symbols with a word that starts with `term` or is an inflection of it. */
function findPartialMatches(term: string): CatalogSymbol[] {
  const substrings = [` ${term}`, ...getInflections(term).map((inflection) => ` ${inflection} `)];
  const hasMatchingWord = (text: string): boolean =>
    substrings.some((substring) => ` ${text} `.includes(substring));
  return [
    ...filterSymbols(({ label }) => hasMatchingWord(label)),
    ...filterSymbols(({ keywords }) => keywords.some(hasMatchingWord)),
    ...filterSymbols(({ groupTitle }) => hasMatchingWord(groupTitle)),
  ];
}

/**
 * Returns the runs of consecutive words in `term` that are not all filler words. Later and longer
 * runs come first, because an English noun phrase ends with its noun ("my red fire truck").
 */
function extractPhrases(term: string): string[] {
  const words = term.split(' ');
  const phrases: string[] = [];
  for (let endIndex = words.length; endIndex > 0; endIndex--) {
    const firstIndex = Math.max(0, endIndex - MAX_PHRASE_WORD_COUNT);
    for (let startIndex = firstIndex; startIndex < endIndex; startIndex++) {
      const phraseWords = words.slice(startIndex, endIndex);
      if (phraseWords.some((word) => !FILLER_WORDS.has(word))) {
        phrases.push(phraseWords.join(' '));
      }
    }
  }
  return phrases;
}

/**
 * Returns the symbols that match `query`, ranked by exact label, exact keyword, then word prefix.
 * If the whole query matches nothing, its phrases are matched. A blank query returns no symbols.
 */
export function searchSymbols(query: string): CatalogSymbol[] {
  const term = normalizeTerm(query);
  if (term === '') {
    return [];
  }
  const matches = [...findExactMatches(term), ...findPartialMatches(term)];
  return removeDuplicates(
    matches.length > 0 ? matches : extractPhrases(term).flatMap(findExactMatches),
  );
}

/** Returns up to 8 symbols for a card `label`, whose last word may be incomplete. */
export function suggestSymbols(label: string): CatalogSymbol[] {
  const term = normalizeTerm(label);
  if (term === '') {
    return [];
  }
  const phrases = extractPhrases(term);
  const trailingPhrases = phrases.filter(
    (phrase) => phrase.length >= MIN_SUGGESTION_PREFIX_LENGTH && term.endsWith(phrase),
  );
  return removeDuplicates([
    ...findExactMatches(term),
    ...phrases.flatMap(findExactMatches),
    ...trailingPhrases.flatMap(findPartialMatches),
  ]).slice(0, MAX_SUGGESTION_COUNT);
}
