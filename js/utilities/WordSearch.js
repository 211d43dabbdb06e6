export function splitWords(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

/** Returns whether each of `searchWords` starts one of `words`. Both come from `splitWords`. */
export function matchesWords(words, searchWords) {
  return searchWords.every((searchWord) => words.some((word) => word.startsWith(searchWord)));
}
