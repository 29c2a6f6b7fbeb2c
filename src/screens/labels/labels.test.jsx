import { screen } from '@testing-library/react-native';
import {
  changeAppState,
  fillField,
  getTab,
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
  runExternally,
  selectOption,
  submitSheet,
  turnWheel,
} from '../../../test/renderApp';

async function renderLabels(changeState) {
  const runtime = await renderApp({
    prepare({ getState, services }) {
      getState().addSuggestedLabels();
      changeState?.(getState(), services);
    },
  });
  await openTab('Labels');
  return runtime;
}

const createPermissionSetter = patch => (_, services) =>
  services.reminders.setPermission(patch);
const listPendingTimes = ({ services }) =>
  services.reminders.listPending().map(reminder => reminder.time);

function addLabelsUpToLimit({ saveLabel }) {
  for (const time of ['08:00', '08:01', '08:02', '08:03', '08:04']) {
    saveLabel({ time, reminderOn: true, quoteStyle: 'coach' });
  }
}

describe('the list', () => {
  test('a toggle cancels its reminder', async () => {
    const runtime = await renderLabels();

    await pressSwitch('Reminder at 15:30');

    expect(listPendingTimes(runtime)).toEqual([
      '17:00',
      '18:30',
      '09:30',
      '11:00',
      '12:30',
      '14:00',
    ]);
  });

  test('at 12 labels, Add label explains the limit', async () => {
    await renderLabels(addLabelsUpToLimit);

    await pressButton('Add label');

    expect(screen.getByText(/room for 12 labels/)).toBeOnTheScreen();
  });

  test('a label outside the day window is flagged', async () => {
    await renderLabels(state => state.updateSettings({ dayStart: '10:00' }));

    expect(
      screen.getByRole('button', { name: /^09:30, Outside your day window/ }),
    ).toBeOnTheScreen();
  });

  test('a tapped reminder leaves the list for Today', async () => {
    const { services } = await renderLabels();
    await runExternally(() => services.reminders.fireReminder('label-15:30'));

    await runExternally(() => services.reminders.pressBody('label-15:30'));

    expect(getTab('Today')).toBeSelected();
  });
});

describe('the banner', () => {
  test.each([
    [{ status: 'denied' }, 'Open settings', 'openNotificationSettings'],
    [{ status: 'undetermined' }, 'Allow', 'requestPermission'],
    [{ canScheduleExactly: false }, 'Allow', 'openExactAlarmSettings'],
  ])(
    'for %j has "%s", which calls %s',
    async (permission, buttonName, method) => {
      const { services } = await renderLabels(
        createPermissionSetter(permission),
      );

      await pressButton(buttonName);

      expect(services.reminders.calls).toContainEqual({
        method,
        parameters: [],
      });
    },
  );

  test('goes when the user returns with the permission granted', async () => {
    const { services } = await renderLabels(
      createPermissionSetter({ status: 'denied' }),
    );
    await changeAppState('background');
    services.reminders.setPermission({ status: 'granted' });

    await changeAppState('active');

    expect(screen.queryByText('Reminders are blocked')).toBeNull();
  });

  test('for the master switch turns it on', async () => {
    const runtime = await renderLabels(state =>
      state.updateSettings({ remindersOn: false }),
    );

    await pressButton('Turn on');

    expect(listPendingTimes(runtime)).toHaveLength(7);
  });
});

describe('the editor', () => {
  test('keeps the time inside the day window', async () => {
    const { getState } = await renderLabels();
    await pressButton(/^18:30/);

    await turnWheel('Hour', 4);
    await pressButton('Save');

    expect(getState().labels.at(-1).time).toBe('20:00');
  });

  test('previews the quote that the reminder then has', async () => {
    const { services } = await renderLabels();
    await pressButton(/^15:30/);

    await selectOption('Playful');
    const previewedBody =
      screen.getByText(/aim for 750 ml left/).props.children;
    await pressButton('Save');

    expect(services.reminders.listPending()[0].body).toBe(previewedBody);
  });

  test('deletes a label', async () => {
    await renderLabels();
    await pressButton(/^11:00/);

    await pressButton('Delete label');

    expect(screen.queryByText('11:00 · 1500 ml left')).toBeNull();
  });

  test('restores a deleted label on Undo', async () => {
    await renderLabels();
    await pressButton(/^11:00/);
    await pressButton('Delete label');

    await pressButton('Undo');

    expect(screen.getByText('11:00 · 1500 ml left')).toBeOnTheScreen();
  });
});

describe('the print sheet', () => {
  test('shows the distance of a mark from the base', async () => {
    await renderLabels();
    await pressButton('Print sheet');
    await pressButton(/^Water height/);

    await fillField('Height', '24');
    await submitSheet('Save');

    expect(screen.getByText('87.5 % · 21.0 cm')).toBeOnTheScreen();
  });

  test('leaves out labels outside the day window', async () => {
    await renderLabels(state => state.updateSettings({ dayStart: '10:00' }));

    await pressButton('Print sheet');

    expect(screen.getAllByText(/ml left$/)).toHaveLength(6);
  });

  test('asks for the water height, then shares the PDF', async () => {
    const { services } = await renderLabels();
    await pressButton('Print sheet');
    await pressButton('Print or share PDF');

    await fillField('Height', '24');
    await submitSheet('Save and share PDF');

    expect(services.fileService.sharedFiles).toMatchObject([
      { mimeType: 'application/pdf' },
    ]);
  });
});
