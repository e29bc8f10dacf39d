import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, server, waitForLiveUpdates } from '../support/app';
import { openOrderTab, storeDraft } from '../support/drafts';
import { addOrder } from '../support/records';
import { waitForRequestBodies } from '../support/requests';

const MERGE_NOTICE = /saved another description/;

async function typeWorkPerformed(orderFields) {
  const order = addOrder(orderFields);
  const app = await openOrderTab(order, 'Work');
  await pressControl('Describe');
  await fillField('What was done', 'Replaced the roller');
  return { ...app, order };
}

test('work performed is restored after termination and sent without a further edit', async () => {
  const { order, restartOnRoute } = await typeWorkPerformed({ workPerformed: 'Older text' });

  await restartOnRoute();
  await pressControl('Save');

  await waitFor(() => expect(order.workPerformed).toBe('Replaced the roller'));
});

describe("restored over a colleague's newer text", () => {
  let app;

  beforeEach(async () => {
    app = await typeWorkPerformed();
    app.order.workPerformed = 'Cleaned the drum';
    await app.restartWithoutCache();
    await screen.findByLabelText('What was done');
  });

  test('it is saved with that text', async () => {
    await pressControl('Save');

    expect(await waitForRequestBodies('update_order')).toEqual([
      { workPerformed: 'Cleaned the drum\nReplaced the roller' },
    ]);
  });

  test('it shows a notice', () => {
    expect(screen.getByText(MERGE_NOTICE)).toBeOnTheScreen();
  });

  test('it is not merged again after a second termination', async () => {
    await fillField('What was done', 'Serviced the drum and the roller');

    await app.restartWithoutCache();

    expect(await screen.findByLabelText('What was done')).toHaveDisplayValue(
      'Serviced the drum and the roller',
    );
  });
});

test("a colleague's text that arrives while the sheet is open is saved too", async () => {
  const { order } = await typeWorkPerformed();
  await waitForLiveUpdates();
  order.workPerformed = 'Cleaned the drum';
  server.publishChanges({ entity: 'order', id: order.id });
  await screen.findByText('Cleaned the drum', { includeHiddenElements: true });

  await pressControl('Save');

  expect(await waitForRequestBodies('update_order')).toEqual([
    { workPerformed: 'Cleaned the drum\nReplaced the roller' },
  ]);
});

test('a stored draft without baseText keeps the saved text', async () => {
  const order = addOrder({ workPerformed: 'Cleaned the drum' });
  const { adapters, restartOnRoute } = await openOrderTab(order, 'Work');
  const values = { workPerformed: 'Replaced the roller' };
  await storeDraft(adapters, `workPerformed:${order.id}`, { values });

  await restartOnRoute();
  await pressControl('Save');

  expect(await waitForRequestBodies('update_order')).toEqual([
    { workPerformed: 'Cleaned the drum\nReplaced the roller' },
  ]);
});
