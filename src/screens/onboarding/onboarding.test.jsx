import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  turnWheel,
} from '../../../test/renderApp';

async function renderStep(stepNumber, permission) {
  const runtime = await renderApp({
    isOnboarded: false,
    prepare: ({ services }) =>
      services.reminders.setPermission({
        status: 'undetermined',
        ...permission,
      }),
  });
  await pressButton('Skip');
  for (let step = 1; step < stepNumber; step += 1) {
    await pressButton('Continue');
  }
  return runtime;
}

test('the answers become the settings', async () => {
  const { getState } = await renderStep(1);

  await selectOption(/^Fluid ounces/);
  await pressButton('Continue');
  await turnWheel('Hour', -1);
  await pressButton('Continue');
  await selectOption('12 oz');
  await pressButton('Continue');
  await pressButton('Not now');

  expect(getState().settings).toMatchObject({
    unit: 'oz',
    dayStart: '07:00',
    servingMl: 355,
  });
});

test('Back keeps the earlier answer', async () => {
  await renderStep(1);
  await selectOption(/^Fluid ounces/);
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /^Fluid ounces/ })).toBeChecked();
});

test('a day shorter than an hour says why it is refused', async () => {
  await renderStep(2);

  await turnWheel('Hour', 12);

  expect(
    screen.getByText('Your day must be at least one hour long.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('an invalid serving does not continue', async () => {
  await renderStep(3);

  await fillField('Amount in ml', '20');
  await pressButton('Continue');

  expect(
    screen.getByText('Enter an amount from 50 to 2000 ml.'),
  ).toBeOnTheScreen();
});

test('a refused permission still leads to Today', async () => {
  const { services } = await renderStep(4);
  services.reminders.setPermissionAnswer('denied');

  await pressButton('Allow reminders');

  expect(
    screen.getByRole('button', { name: 'Drink 250 ml' }),
  ).toBeOnTheScreen();
});

test('a missing exact-alarm permission is offered last', async () => {
  const { services } = await renderStep(4, { canScheduleExactly: false });

  await pressButton('Allow reminders');
  await pressButton('Open the setting');

  expect(services.reminders.calls).toContainEqual({
    method: 'openExactAlarmSettings',
    parameters: [],
  });
});

test('onboarding is not shown again after a restart', async () => {
  await renderStep(4);
  await pressButton('Not now');

  await restartApp();

  expect(
    screen.getByRole('button', { name: 'Drink 250 ml' }),
  ).toBeOnTheScreen();
});
