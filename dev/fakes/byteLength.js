/** Returns the size of `text` in UTF-8. */
export const getByteLength = text => new TextEncoder().encode(text).length;
