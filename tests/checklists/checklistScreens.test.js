import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  fillField,
  navigate,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
  server,
} from '../support/app';
import { renderAppOffline } from '../support/offline';
import { addOrder, buildOrderLine } from '../support/records';
import { listRequestBodies } from '../support/requests';

const BURNER = { label: 'Burner cleaned', type: 'tick', unit: null };
const DRAUGHT = { label: 'Draught', type: 'number', unit: 'Pa' };
const ADVICE = { label: 'Advice', type: 'text', unit: null };

function addTemplate() {
  const items = [BURNER, DRAUGHT, ADVICE].map((item, index) => ({ ...item, position: index + 1 }));
  return server.addRecord('/checklist-templates', { deviceKind: 'Boiler', items });
}

describe('answers', () => {
  function addInspection(fields) {
    addTemplate();
    const device = server.addRecord('/devices', { kind: 'BOILER' });
    return addOrder({ deviceId: device.id, isInspection: true, ...fields });
  }

  async function openWorkTabOffline(order = addInspection()) {
    const adapters = await renderAppOffline();
    await navigate('OrderDetail', { orderId: order.id });
    await pressControl('Work', 'tab');
    return adapters;
  }

  async function enterAnswer(label, text) {
    await fillField(label, text);
    await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
  }

  test('answers given offline on an unopened order sync after a restart', async () => {
    const order = addInspection();
    const adapters = await openWorkTabOffline(order);

    await pressControl('Burner cleaned', 'checkbox');
    await fillField('Draught', '-12,5');
    await screen.findByText('2 of 3 completed');
    await restartApp(adapters);
    server.setReachable(true);

    await waitFor(() =>
      expect(order.checklistAnswers).toMatchObject([
        { ...DRAUGHT, numberValue: '-12.5' },
        { ...BURNER, isChecked: true },
      ]),
    );
  });

  test('leaving the order saves the text being typed', async () => {
    await openWorkTabOffline();

    await fillField('Advice', 'Replace the seal');
    await pressControl('Back');

    await navigate('UnsyncedChanges');
    await pressControl(/Checklist: Advice/);
    expect(await screen.findByText('Replace the seal')).toBeOnTheScreen();
  });

  test('leaving the foreground stores the text being typed at once', async () => {
    const { keyValueStorage } = await openWorkTabOffline();
    const input = await screen.findByLabelText('Advice');
    const setItem = jest.spyOn(keyValueStorage, 'setItem');

    await act(async () => {
      fireEvent.changeText(input, 'Replace the seal');
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    });

    expect(setItem).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('Replace the seal'),
    );
  });

  test('a cleared answer no longer counts', async () => {
    await openWorkTabOffline();
    await enterAnswer('Draught', '14');
    await screen.findByText('1 of 3 completed');

    await enterAnswer('Draught', ' ');

    expect(await screen.findByText('0 of 3 completed')).toBeOnTheScreen();
  });

  test('an invalid number shows its error, and leaving asks first', async () => {
    await openWorkTabOffline();

    await enterAnswer('Draught', '12,,5');
    await screen.findByText('Enter a number, such as 1,5.');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closing an inspection with skipped checks asks first', async () => {
    await openWorkTabOffline(addInspection({ status: 'done', lines: [buildOrderLine()] }));

    await pressControl('Hand over');
    await screen.findByText(/^2 items are not filled in/);
    await pressControl('Fill in');

    expect(
      await screen.findByRole('button', { name: 'Hand over', disabled: false }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Burner cleaned' })).toBeEnabled();
  });

  test('Change status also asks before it closes an inspection with skipped checks', async () => {
    await openWorkTabOffline(addInspection({ status: 'done', lines: [buildOrderLine()] }));
    await pressControl('More actions');
    await pressControl('Change status');
    await selectOption('New status', 'Handed over');
    await pressControl('Save');

    expect(await screen.findByText(/^2 items are not filled in/)).toBeOnTheScreen();
  });

  test("a colleague's checklist is read-only", async () => {
    await openWorkTabOffline(addInspection({ canEdit: false }));

    expect(await screen.findByRole('checkbox', { name: 'Burner cleaned' })).toBeDisabled();
    expect(screen.getAllByText('Not filled in')).toHaveLength(2);
  });
});

describe('templates', () => {
  async function openEditor() {
    addTemplate();
    await renderApp({ route: 'Checklists' });
    await pressControl(/^Boiler/);
  }

  async function saveChecklist() {
    await pressControl('Save checklist');
    await screen.findByText('Checklist saved');
  }

  test('the owner creates a checklist with a measurement', async () => {
    await renderApp({ route: 'Checklists' });
    await screen.findByText('No checklists yet');

    await pressControl('New checklist');
    await fillField('Device type', 'Boiler');
    await pressControl('Add item');
    await fillField('What to check', ' Draught ');
    await pressControl('Number', 'radio');
    await pressControl('Pa');
    await pressControl('Add to checklist');
    await screen.findByText('Number · Pa');
    await saveChecklist();

    expect(server.listRecords('/checklist-templates')).toMatchObject([
      { deviceKind: 'Boiler', items: [DRAUGHT] },
    ]);
    expect(await screen.findByText('1 item')).toBeOnTheScreen();
  });

  test('an item can be moved up', async () => {
    await openEditor();

    await pressControl('Move up: Draught');
    await saveChecklist();

    expect(listRequestBodies('update_checklist_template')).toEqual([
      { items: [DRAUGHT, BURNER, ADVICE] },
    ]);
  });

  test('an item can be removed', async () => {
    await openEditor();

    await pressControl(/^Advice/);
    await pressControl('Remove item');
    await saveChecklist();

    expect(listRequestBodies('update_checklist_template')).toEqual([{ items: [BURNER, DRAUGHT] }]);
  });

  test('a repeated label is refused', async () => {
    await openEditor();

    await pressControl('Add item');
    await fillField('What to check', 'Draught ');
    await pressControl('Add to checklist');

    expect(await screen.findByText('The checklist already has this item.')).toBeOnTheScreen();
  });

  test('a checklist is deleted after confirmation', async () => {
    addTemplate();
    await renderApp({ route: 'Checklists' });

    await pressControl('Delete checklist: Boiler');
    await pressControl('Delete');

    expect(await screen.findByText('No checklists yet')).toBeOnTheScreen();
  });
});
