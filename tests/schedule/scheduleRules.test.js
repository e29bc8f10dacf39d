import { orderEntity } from '../../src/sync/entities/orderEntity';
import { buildBusinessInstant, formatTime } from '../../src/utils/dates';
import { buildBlocks, listGridHours } from '../../src/utils/dayLayout';
import { findOverlaps, listDayVisits, listWeekDates } from '../../src/utils/schedule';

const DATE = '2031-03-12';

function buildVisit(time, { date = DATE, ...fields } = {}) {
  return {
    id: time,
    status: 'assigned',
    technicianId: 'first',
    scheduledAt: buildBusinessInstant(date, time),
    durationMinutes: 60,
    ...fields,
  };
}

describe('Warsaw time', () => {
  test.each([
    ['2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
    ['2027-03-28', '09:00', '2027-03-28T07:00:00.000Z'],
    ['2027-10-31', '01:30', '2027-10-30T23:30:00.000Z'],
    ['2027-10-31', '09:00', '2027-10-31T08:00:00.000Z'],
  ])('%s %s is %s', (date, time, expected) => {
    expect(buildBusinessInstant(date, time)).toBe(expected);
  });

  test.each([
    ['2027-01-07T23:05:00Z', '0:05'],
    ['2027-07-08T12:30:00Z', '14:30'],
  ])('%s shows as %s', (instant, expected) => {
    expect(formatTime(instant)).toBe(expected);
  });

  test('a 25-hour day holds its last hour', () => {
    const visit = buildVisit('23:15', { date: '2027-10-31', durationMinutes: 30 });

    expect(listDayVisits([visit], '2027-10-31')).toEqual([visit]);
    expect(listDayVisits([visit], '2027-11-01')).toEqual([]);
  });

  test('a block is at its clock time on a 23-hour day', () => {
    const date = '2027-03-28';

    expect(buildBlocks([buildVisit('09:00', { date })], date)).toMatchObject([
      { startMinute: 540, endMinute: 600 },
    ]);
  });

  test('the offline filter uses the date in Warsaw', () => {
    const visit = { scheduledAt: '2027-01-07T23:30:00Z' };

    expect(orderEntity.matchesFilters(visit, { scheduledFrom: '2027-01-08' })).toBe(true);
    expect(orderEntity.matchesFilters(visit, { scheduledTo: '2027-01-07' })).toBe(false);
  });
});

test('a week runs from Monday to Sunday', () => {
  const dates = listWeekDates('2027-01-03');

  expect([dates[0], dates.at(-1)]).toEqual(['2026-12-28', '2027-01-03']);
});

test.each([
  ['starts during it', '09:45', {}, 1],
  ['encloses it', '08:00', { durationMinutes: 240 }, 1],
  ['continues from the previous day', '22:00', { date: '2031-03-11', durationMinutes: 720 }, 1],
  ['starts at its end', '10:00', {}, 0],
  ["is a colleague's", '09:30', { technicianId: 'second' }, 0],
  ['is finished', '09:30', { status: 'done' }, 0],
])('overlaps of a visit at 9:00 with one that %s', (_name, time, fields, expectedCount) => {
  const visit = buildVisit('09:00');

  expect(findOverlaps(visit, [visit, buildVisit(time, fields)])).toHaveLength(expectedCount);
});

test('unassigned visits do not overlap', () => {
  const visits = ['09:00', '09:30'].map((time) => buildVisit(time, { technicianId: null }));

  expect(findOverlaps(visits[0], visits)).toEqual([]);
});

describe('day grid', () => {
  test('concurrent blocks share the width and reuse a free lane', () => {
    const visits = ['09:00', '09:30', '10:00', '12:00'].map((time) => buildVisit(time));

    const lanes = buildBlocks(visits, DATE).map(({ laneIndex, laneCount }) => [
      laneIndex,
      laneCount,
    ]);

    expect(lanes).toEqual([
      [0, 2],
      [1, 2],
      [0, 2],
      [0, 1],
    ]);
  });

  test('a visit past midnight is split between its days', () => {
    const visits = [buildVisit('23:00', { durationMinutes: 180 })];

    expect(buildBlocks(visits, DATE)).toMatchObject([{ startMinute: 1380, endMinute: 1440 }]);
    expect(buildBlocks(visits, '2031-03-13')).toMatchObject([{ startMinute: 0, endMinute: 120 }]);
  });

  test('the hours extend to early and late visits', () => {
    const hours = listGridHours(buildBlocks([buildVisit('05:30'), buildVisit('21:30')], DATE));

    expect([hours[0], hours.at(-1)]).toEqual([5, 22]);
  });
});
