import { ApiError } from '../../src/api/ApiError';
import { getActiveLabels } from '../../src/domain/labels';
import {
  addLabel,
  advanceClock,
  changeAmount,
  createSyncedDevice,
  listDrinkIds,
  listServerDrinkIds,
  recordRequests,
  restartDevice,
  startDelayedSync,
  syncDevices,
} from './syncHelpers';

const HOUR_MS = 3_600_000;

let device;
let secondDevice;

beforeEach(async () => {
  device = await createSyncedDevice();
  secondDevice = await createSyncedDevice({ server: device.server });
});

async function logSharedDrink() {
  const entry = device.getState().logDrink();
  await syncDevices(device, secondDevice);
  return entry;
}

describe('last write wins', () => {
  test('the later of two offline edits wins, whichever syncs first', async () => {
    const entry = await logSharedDrink();
    advanceClock(secondDevice, 2000);
    changeAmount(secondDevice, entry, 400);
    advanceClock(device, 1000);
    changeAmount(device, entry, 300);

    await syncDevices(secondDevice, device);

    expect(device.getState().todayTotalMl).toBe(400);
  });

  test('two edits with the same updatedAt converge on the first to arrive', async () => {
    const entry = await logSharedDrink();
    changeAmount(device, entry, 300);
    changeAmount(secondDevice, entry, 400);

    await syncDevices(device, secondDevice);

    expect(secondDevice.getState().todayTotalMl).toBe(300);
  });

  test('an edit wins over the version it changed, even with a slow clock', async () => {
    const entry = await logSharedDrink();
    advanceClock(secondDevice, -HOUR_MS);
    changeAmount(secondDevice, entry, 400);

    await syncDevices(secondDevice, device);

    expect(device.getState().todayTotalMl).toBe(400);
  });

  test('a drink logged offline long ago reaches a device that has synced since', async () => {
    const entry = device.getState().logDrink();
    advanceClock(secondDevice, HOUR_MS);
    secondDevice.getState().logDrink();
    await syncDevices(secondDevice);

    await syncDevices(device, secondDevice);

    expect(listDrinkIds(secondDevice)).toContain(entry.id);
  });

  test('a pulled row does not replace an edit made during the pull', async () => {
    const entry = device.getState().logDrink();
    const releaseResponse = await startDelayedSync(device, '/sync/pull');

    changeAmount(device, entry, 400);
    releaseResponse();
    await syncDevices(device);

    expect(device.getState().todayTotalMl).toBe(400);
  });
});

describe('tombstones', () => {
  test('a deletion reaches the other device', async () => {
    const entry = await logSharedDrink();
    device.getState().deleteDrink(entry.id);

    await syncDevices(device, secondDevice);

    expect(listDrinkIds(secondDevice)).toEqual([]);
  });

  test('a synced tombstone is stored on neither device', async () => {
    const entry = await logSharedDrink();
    device.getState().deleteDrink(entry.id);

    await syncDevices(device, secondDevice);

    expect(device.database.listRecordKeys()).toEqual([]);
    expect(secondDevice.database.listRecordKeys()).toEqual([]);
  });

  test('Undo after the tombstone was purged restores the drink', async () => {
    const entry = await logSharedDrink();
    device.getState().deleteDrink(entry.id);
    await syncDevices(device);

    device.getState().restoreDrink(entry);
    await syncDevices(device, secondDevice);

    expect(listDrinkIds(secondDevice)).toEqual([entry.id]);
  });

  test('a label created again wins over a tombstone from a fast clock', async () => {
    advanceClock(device, HOUR_MS);
    addLabel(device, '14:00');
    device.getState().deleteLabel('label-14:00');
    await syncDevices(device, secondDevice);

    addLabel(secondDevice, '14:00');
    await syncDevices(secondDevice, device);

    expect(device.getState().labels).toMatchObject([{ time: '14:00' }]);
  });
});

describe('acknowledgements', () => {
  test('a drink undone during its upload is deleted on the server', async () => {
    const entry = device.getState().logDrink();
    const releaseResponse = await startDelayedSync(device, '/sync/push');

    device.getState().deleteDrink(entry.id);
    releaseResponse();
    await syncDevices(device);

    expect(listServerDrinkIds(device)).toEqual([]);
  });

  test("a drink restored during its tombstone's upload is kept", async () => {
    const entry = await logSharedDrink();
    device.getState().deleteDrink(entry.id);
    const releaseResponse = await startDelayedSync(device, '/sync/push');

    device.getState().restoreDrink(entry);
    releaseResponse();
    await syncDevices(device, secondDevice);

    expect(listDrinkIds(secondDevice)).toEqual([entry.id]);
  });

  test('a drink whose acknowledgement was lost is counted once', async () => {
    device.getState().logDrink();
    device.api.setInterceptor((request, deliverRequest) => {
      deliverRequest();
      throw new ApiError('timeout');
    });
    await syncDevices(device);
    device.api.setInterceptor(null);

    await syncDevices(device, secondDevice);

    expect(secondDevice.getState().todayTotalMl).toBe(250);
  });

  test("the device's own rows coming back do not reload the history", async () => {
    device.getState().logDrink();
    const { drinkRevision } = device.getState();

    await syncDevices(device);

    expect(device.getState()).toMatchObject({ drinkRevision, pendingCount: 0 });
  });
});

describe('labels', () => {
  test('the same time added on two devices is one label', async () => {
    addLabel(device, '14:00');
    addLabel(secondDevice, '14:00');

    await syncDevices(device, secondDevice, device);

    expect(device.getState().labels).toHaveLength(1);
  });

  test('a merge keeps more than 12 labels, of which the first 12 are active', async () => {
    for (let hour = 10; hour < 17; hour += 1) {
      addLabel(device, `${hour}:00`);
      addLabel(secondDevice, `${hour}:30`);
    }

    await syncDevices(device, secondDevice);

    const { labels } = secondDevice.getState();
    expect(labels).toHaveLength(14);
    expect(getActiveLabels(labels)).toEqual(labels.slice(0, 12));
  });
});

describe('a rejected row', () => {
  let rejectedEntry;
  let acceptedEntry;

  beforeEach(async () => {
    rejectedEntry = device.getState().logDrink();
    acceptedEntry = device.getState().logDrink();
    device.server.rejectedIds.add(rejectedEntry.id);
    await syncDevices(device);
  });

  test('stays on the device', () => {
    expect(listDrinkIds(device)).toContain(rejectedEntry.id);
  });

  test('does not block the rest of its batch', () => {
    expect(listServerDrinkIds(device)).toEqual([acceptedEntry.id]);
  });

  test('is reported, also after a restart', () => {
    expect(device.getState().rejectedRowCount).toBe(1);
    expect(restartDevice(device).getState().rejectedRowCount).toBe(1);
  });

  test('is not sent again while it is unchanged', async () => {
    const requests = recordRequests(device);

    await syncDevices(device);

    expect(requests.map(({ path }) => path)).toEqual(['/sync/pull']);
  });

  test('is no longer reported once it changes', () => {
    changeAmount(device, rejectedEntry, 400);

    expect(device.getState().rejectedRowCount).toBe(0);
  });

  test('is sent again once it changes', async () => {
    device.server.rejectedIds.clear();

    changeAmount(device, rejectedEntry, 400);
    await syncDevices(device);

    expect(listServerDrinkIds(device)).toContain(rejectedEntry.id);
  });
});
