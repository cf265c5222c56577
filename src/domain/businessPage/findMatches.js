const MAX_MATCH_COUNT = 40;

/**
 * Returns the first MAX_MATCH_COUNT matches of the global `pattern`. The limit
 * bounds the work on a page that repeats one construct thousands of times.
 */
export const findMatches = (text, pattern) => {
  const matches = [];
  for (const match of text.matchAll(pattern)) {
    matches.push(match);
    if (matches.length === MAX_MATCH_COUNT) {
      break;
    }
  }
  return matches;
};
