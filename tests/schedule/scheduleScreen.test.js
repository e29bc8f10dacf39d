import { screen } from '@testing-library/react-native';

import { buildBusinessInstant } from '../../src/utils/dates';
import { navigate, pressControl, renderApp, selectOption, server } from '../support/app';
import { renderAppOffline } from '../support/offline';
import { addCustomer, addOrder } from '../support/records';
import { waitForRequestBodies } from '../support/requests';

const DATE = '2031-03-12';

function addVisit(name, time, { date = DATE, ...fields } = {}) {
  return addOrder({
    customer: addCustomer({ name }),
    status: 'assigned',
    location: 'mobile',
    scheduledAt: time && buildBusinessInstant(date, time),
    ...fields,
  });
}

function addOwnerVisit(name, time) {
  const { id: technicianId, name: technicianName } = server.users.owner;
  return addVisit(name, time, { technicianId, technicianName });
}

function openSchedule(role = 'office') {
  return renderApp({ role, route: 'Schedule', params: { date: DATE } });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

test('a technician starts on their own visits', async () => {
  addVisit('Hotel', '09:00');
  addOwnerVisit('Apteka', '11:00');

  await openSchedule('technician');

  await findButton(/9:00–10:00 · Hotel/);
  expect(screen.queryByText('Apteka')).toBeNull();
});

test("a technician cannot reschedule a colleague's visit", async () => {
  addOwnerVisit('Apteka', '11:00');
  await openSchedule('technician');

  await pressControl('Marek W.');
  await pressControl('Everyone', 'radio');
  await pressControl(/Apteka/);

  await findButton('Open order');
  expect(screen.queryByText('Reschedule')).toBeNull();
});

test('the week view lists each day of the next week with its workload', async () => {
  addVisit('Hotel', '09:00', { date: '2031-03-21', durationMinutes: 90 });
  await openSchedule();

  await pressControl('Week', 'radio');
  await pressControl('Next week');

  expect(await findButton(/Friday, 21 Mar/)).toHaveTextContent(/1 visit · 1 h 30 min/);
});

test('an overlap is found across two pages', async () => {
  const visits = [addVisit('Hotel', '09:00'), addVisit('Apteka', '09:30')];
  server.setHandler('list_orders', ({ query }) =>
    query.has('cursor') ? { items: [visits[1]] } : { items: [visits[0]], nextCursor: 'second' },
  );

  await openSchedule();

  expect(await screen.findByText('2 visits overlap')).toBeOnTheScreen();
});

test('choosing an occupied time names the other visit', async () => {
  addVisit('Hotel', '09:00');
  addVisit('Apteka', '12:00');
  await openSchedule();
  await pressControl(/Apteka/);
  await pressControl('Reschedule');
  await screen.findByText(/other visits that day:\s9:00–10:00 Hotel$/);

  await selectOption('Time', '09:45');

  expect(await screen.findByText(/already booked then:\s9:00–10:00 Hotel$/)).toBeOnTheScreen();
});

test('a visit rescheduled offline moves at once and syncs only its time', async () => {
  addVisit('Hotel', '09:00');
  await renderAppOffline();
  await navigate('Schedule', { date: DATE });

  await pressControl(/9:00–10:00 · Hotel/);
  await pressControl('Reschedule');
  await selectOption('Time', '14:30');
  await pressControl('Save');

  await findButton(/14:30–15:30 · Hotel/);
  server.setReachable(true);
  expect(await waitForRequestBodies('update_order')).toEqual([
    { scheduledAt: '2031-03-12T13:30:00.000Z' },
  ]);
});

test('a free hour gives an unscheduled order its time and technician', async () => {
  addVisit('Hotel', null, { status: 'new', technicianId: null, technicianName: null });
  await openSchedule();

  await pressControl(/Plan a visit at 11:00 · Marek/);
  await pressControl('Choose an unscheduled order');
  await pressControl(/Hotel/);
  await pressControl('Save');

  expect(await waitForRequestBodies('update_order')).toEqual([
    {
      scheduledAt: '2031-03-12T10:00:00.000Z',
      technicianId: server.users.technician.id,
    },
  ]);
  expect(await findButton(/11:00–12:00 · Hotel/)).toBeOnTheScreen();
});
