import {flattenSections, getRowKey, getRowType} from '~utils/sections';

const sam = {id: 'sam'};
const titled = {id: 'favourites', title: 'Favourites', records: [sam]};
const untitled = {id: 'others', title: null, records: [sam]};
const rows = flattenSections([titled, untitled]);

describe('flattenSections', () => {
  it('adds a heading row only for a section with a title', () => {
    expect(rows).toEqual([
      {section: titled, record: null},
      {section: titled, record: sam},
      {section: untitled, record: sam},
    ]);
  });
});

describe('getRowKey', () => {
  it('is unique when a record is in two sections', () => {
    expect(new Set(rows.map(getRowKey)).size).toBe(rows.length);
  });
});

describe('getRowType', () => {
  it('distinguishes headings from records', () => {
    expect(rows.map(getRowType)).toEqual(['heading', 'record', 'record']);
  });
});
