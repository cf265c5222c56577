/**
 * Flattens sections `{id, title, records}` into FlashList rows: `{section}` for
 * a heading, which a null `title` omits, and `{section, record}` for a record.
 */
export const flattenSections = sections => {
  const rows = [];
  sections.forEach(section => {
    if (section.title !== null) {
      rows.push({section, record: null});
    }
    section.records.forEach(record => rows.push({section, record}));
  });
  return rows;
};

export const getRowKey = ({section, record}) =>
  `${section.id}/${record?.id ?? ''}`;

export const getRowType = ({record}) => (record ? 'record' : 'heading');
