import {
  createDevice,
  createSyncedDevice,
  listDrinkIds,
  signIn,
} from './syncHelpers';

test('20 entries made signed out reach a second device after a sign-in', async () => {
  const device = createDevice();
  Array.from({ length: 20 }, () => device.getState().logDrink());

  await signIn(device);
  await device.getState().syncNow();
  const secondDevice = await createSyncedDevice({ server: device.server });

  expect(listDrinkIds(secondDevice)).toHaveLength(20);
  expect(listDrinkIds(secondDevice)).toEqual(listDrinkIds(device));
});
