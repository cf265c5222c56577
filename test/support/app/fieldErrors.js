/** Returns the message of each issue that `schema` finds in `values`, by field path. */
export const getFieldErrors = (schema, values) => {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({path, message}) => [path.join('.'), message]),
  );
};
