import { fillDefaults, OPERATIONS } from './openApi';

const DEFAULT_PAGE_SIZE = 50;

function matchesQuery(record, query) {
  return [...query.keys()].every((name) => {
    if (name === 'q')
      return JSON.stringify(record).toLowerCase().includes(query.get('q').toLowerCase());
    return !(name in record) || query.getAll(name).includes(String(record[name]));
  });
}

/** Gives `fields` the shape of the collection's detail response, or else of its list item. */
function completeRecord(collection, fields) {
  const findSchema = (pattern) =>
    OPERATIONS.find(({ method, route }) => method === 'GET' && new RegExp(pattern).test(route))
      ?.responseSchema;
  const detailSchema = findSchema(`^${collection}/\\{\\w+\\}$`);
  if (detailSchema) return fillDefaults(detailSchema, fields);
  const listSchema = findSchema(`^${collection}$`);
  if (listSchema.type === 'array') return fillDefaults(listSchema.items, fields);
  return fillDefaults(listSchema, { items: [fields] }).items[0];
}

/** Stores records by collection route, such as "/orders". It holds no business rule. */
export function createRecordStore() {
  const collections = new Map();

  function listRecords(collection) {
    return collections.get(collection) ?? [];
  }

  return {
    listRecords,
    findRecord: (collection, id) => listRecords(collection).find((record) => record.id === id),
    addRecord(collection, fields = {}) {
      const record = completeRecord(collection, fields);
      collections.set(collection, [...listRecords(collection), record]);
      return record;
    },
    deleteRecord(collection, id) {
      collections.set(
        collection,
        listRecords(collection).filter((record) => record.id !== id),
      );
    },
    getPage(collection, query) {
      const records = listRecords(collection).filter((record) => matchesQuery(record, query));
      const startIndex = Number(query.get('cursor'));
      const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
      return {
        items: records.slice(startIndex, endIndex),
        nextCursor: endIndex < records.length ? String(endIndex) : null,
      };
    },
  };
}
