import { customerEntity } from './customerEntity';
import { deviceEntity } from './deviceEntity';
import { noteEntity } from './noteEntity';
import { orderEntity } from './orderEntity';

/**
 * @typedef {object} OfflineEntity A record type that can be read and changed offline.
 * @property {string} name The first segment of its query keys, and its name in live events.
 * @property {(recordSet: object) => object[]} selectRecords Its part of a sync response or of the working set.
 * @property {(record: object, filters: object) => boolean} matchesFilters The list route's filters.
 * @property {(filters: object) => Function} getComparator The list route's order.
 * @property {(mutation: object) => object} createRecord The record that `create_<name>` makes.
 * @property {Record<string, Function>} reducers By mutation type: `(record, mutation) => record`.
 * @property {(record: object) => boolean} [isSummary] Whether it lacks the detail's fields.
 * @property {(filters: object) => boolean} [needsServer] Whether only the server can apply `filters`.
 */

/** @type {OfflineEntity[]} */
export const OFFLINE_ENTITIES = [orderEntity, customerEntity, deviceEntity, noteEntity];
