const MAX_BLOCK_COUNT = 40;
const MAX_TOTAL_LENGTH = 300_000;
const MAX_VALUE_COUNT = 5000;

// These properties describe someone other than the owner of the page.
const THIRD_PARTY_PROPERTIES = new Set([
  'areaServed',
  'author',
  'brand',
  'creator',
  'hasCredential',
  'manufacturer',
  'memberOf',
  'parentOrganization',
  'review',
]);

const isObject = value => typeof value === 'object' && value !== null;

const limitBlocks = blocks => {
  const keptBlocks = [];
  let remainingLength = MAX_TOTAL_LENGTH;
  for (const block of blocks.slice(0, MAX_BLOCK_COUNT)) {
    if (block.length <= remainingLength) {
      keptBlocks.push(block);
      remainingLength -= block.length;
    }
  }
  return keptBlocks;
};

const parseBlock = block => {
  try {
    // Line breaks inside strings are invalid JSON, but common in descriptions.
    return JSON.parse(block.replace(/[\t\r\n]+/g, ' '));
  } catch {
    return null;
  }
};

const getChildren = value =>
  Array.isArray(value)
    ? value
    : Object.keys(value)
        .filter(key => !THIRD_PARTY_PROPERTIES.has(key))
        .map(key => value[key]);

/** Returns the objects in the JSON-LD `blocks`, outermost first. Skips invalid blocks. */
export const collectNodes = blocks => {
  const queue = limitBlocks(blocks).map(parseBlock).filter(isObject);
  for (let index = 0; index < queue.length; index += 1) {
    const children = getChildren(queue[index]).slice(
      0,
      MAX_VALUE_COUNT - queue.length,
    );
    queue.push(...children.filter(isObject));
  }
  return queue.filter(value => !Array.isArray(value));
};
