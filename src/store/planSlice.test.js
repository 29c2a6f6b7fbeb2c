import { createTestRuntime } from '../../test/createTestServices';

let runtime;
const getState = () => runtime.getState();
const saveLabel = draft =>
  getState().saveLabel({ reminderOn: true, quoteStyle: 'gentle', ...draft });

beforeEach(() => {
  runtime = createTestRuntime();
});
afterEach(() => runtime.stopRuntime());

test('onboarding creates no label', () => {
  getState().completeOnboarding({});

  expect(getState().labels).toEqual([]);
});

test('labels are sorted by time', () => {
  saveLabel({ time: '14:00' });
  saveLabel({ time: '09:00' });

  expect(getState().labels.map(label => label.time)).toEqual([
    '09:00',
    '14:00',
  ]);
});

test('moving a label leaves a tombstone at its old time', () => {
  saveLabel({ time: '14:00' });

  saveLabel({ editedId: 'label-14:00', time: '15:00' });

  expect(
    runtime.database
      .readPendingRows(10)
      .map(({ row }) => [row.id, row.deleted]),
  ).toEqual([
    ['label-14:00', true],
    ['label-15:00', false],
  ]);
});

test('saving a label that was deleted meanwhile creates it again', () => {
  saveLabel({ time: '14:00' });
  getState().deleteLabel('label-14:00');

  saveLabel({ editedId: 'label-14:00', time: '14:00' });

  expect(getState().labels).toHaveLength(1);
});

test('a new day window recomputes every target', () => {
  saveLabel({ time: '14:00' });

  getState().updateSettings({ dayEnd: '16:00' });

  expect(getState().labels[0].targetRemainingMl).toBe(500);
});

test('a label outside a new day window is flagged with its reminder off', () => {
  saveLabel({ time: '09:00' });

  getState().updateSettings({ dayStart: '10:00' });

  expect(getState().labels[0]).toMatchObject({
    isOutsideWindow: true,
    reminderOn: false,
  });
});

test('the master switch leaves each label its own value', () => {
  saveLabel({ time: '09:00' });

  getState().updateSettings({ remindersOn: false });

  expect(getState().labels[0].reminderOn).toBe(true);
});

test('a day window shorter than an hour is refused', () => {
  expect(() => getState().updateSettings({ dayEnd: '08:30' })).toThrow(
    expect.objectContaining({ code: 'windowTooShort' }),
  );
});

test('restoring a label does not overwrite one created at its time meanwhile', () => {
  saveLabel({ time: '14:00' });
  const [deletedLabel] = getState().labels;
  getState().deleteLabel(deletedLabel.id);
  saveLabel({ time: '14:00', quoteStyle: 'coach' });

  expect(() => getState().restoreLabel(deletedLabel)).toThrow(
    expect.objectContaining({ code: 'labelDuplicate' }),
  );
});
