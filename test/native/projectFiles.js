import fs from 'node:fs';
import path from 'node:path';

const resolvePath = relativePath =>
  path.resolve(__dirname, '../..', relativePath);

export const hasFile = relativePath => fs.existsSync(resolvePath(relativePath));

export const listFiles = directory =>
  fs.readdirSync(resolvePath(directory)).sort();

/** Returns the distinct values of the first group of `pattern` in a file, sorted. */
export const findMatches = (relativePath, pattern) => {
  const text = fs.readFileSync(resolvePath(relativePath), 'utf8');
  const values = [...text.matchAll(pattern)].map(match => match[1]);
  return [...new Set(values)].sort();
};
