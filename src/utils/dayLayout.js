// Positions one day's visits in a grid of hours and technicians.
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { UNFINISHED_STATUSES } from '../constants/orders';
import { getVisitMinutes } from './schedule';
import { compareNames } from './text';

// A shorter visit is drawn this long, so that its block stays a touch target.
export const MIN_BLOCK_MINUTES = 30;
const WORKING_HOURS = { start: 7, end: 19 };

/** Splits sorted `blocks` into clusters, within which each block intersects an earlier one. */
function clusterBlocks(blocks) {
  const clusters = [];
  let clusterEnd = -Infinity;
  for (const block of blocks) {
    if (block.startMinute >= clusterEnd) clusters.push([]);
    clusters.at(-1).push(block);
    clusterEnd = Math.max(clusterEnd, block.endMinute);
  }
  return clusters;
}

/** Puts each block of `cluster` in the first lane that is free at its start. */
function assignLanes(cluster) {
  const laneEnds = [];
  const blocks = cluster.map((block) => {
    const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= block.startMinute);
    const laneIndex = freeIndex < 0 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = block.endMinute;
    return { ...block, laneIndex };
  });
  return blocks.map((block) => ({ ...block, laneCount: laneEnds.length }));
}

/** Returns `{ visit, startMinute, endMinute, laneIndex, laneCount }` for each of `visits`. */
export function buildBlocks(visits, date) {
  const blocks = visits.map((visit) => {
    const { startMinute, endMinute } = getVisitMinutes(visit, date);
    return { visit, startMinute, endMinute: Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES) };
  });
  return clusterBlocks(sortBy(blocks, 'startMinute')).flatMap(assignLanes);
}

/**
 * Returns `{ technician, blocks }` for each of `technicians`, and for anyone else who has a visit.
 * Unassigned visits come first, under a technician whose `id` and `name` are null.
 */
export function buildColumns({ date, visits, technicians }) {
  const assignees = visits.map(({ technicianId = null, technicianName = null }) => ({
    id: technicianId,
    name: technicianName,
  }));
  return uniqBy([...technicians, ...assignees], 'id')
    .sort((first, second) => compareNames(first.name ?? '', second.name ?? ''))
    .map((technician) => ({
      technician,
      blocks: buildBlocks(
        visits.filter(({ technicianId = null }) => technicianId === technician.id),
        date,
      ),
    }));
}

/** Returns the working hours, extended to hold all `blocks`. */
export function listGridHours(blocks) {
  const startHours = blocks.map(({ startMinute }) => Math.floor(startMinute / 60));
  const endHours = blocks.map(({ endMinute }) => Math.min(Math.ceil(endMinute / 60), 24));
  return range(
    Math.min(WORKING_HOURS.start, ...startHours),
    Math.max(WORKING_HOURS.end, ...endHours),
  );
}

/** Returns the block of the earliest unfinished visit, or else of the earliest one. */
export function findNextBlock(blocks) {
  const unfinishedBlocks = blocks.filter(({ visit }) => UNFINISHED_STATUSES.includes(visit.status));
  return minBy(unfinishedBlocks, 'startMinute') ?? minBy(blocks, 'startMinute');
}
