import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { demoStaff, newMember, renderApp, restartApp } from '../../../../jest/render-app';
import { setMember, signOut } from '../../../services/session';

const alarms = new Map();
// The device's estimate of the server's clock is off by up to a round trip.
const ringsAt = (drop, instant) => Math.abs(alarms.get(drop.id) - Date.parse(instant)) < 30_000;

function answerPermission(authorizationStatus) {
  const settings = { authorizationStatus, android: { alarm: 1 } };
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
}

beforeEach(() => {
  alarms.clear();
  jest.mocked(notifee.cancelTriggerNotifications).mockImplementation(async () => alarms.clear());
  jest
    .mocked(notifee.createTriggerNotification)
    .mockImplementation(async ({ id }, { timestamp }) => alarms.set(id, timestamp));
});

async function askForFirstDrop() {
  const { api } = await renderApp('/drops', await newMember());
  await userEvent.press((await screen.findAllByTestId('drops-switch-notify'))[0]);
  await waitFor(async () => expect((await api('GET /me/drop-alerts')).items).toHaveLength(1));
  return { api, drop: (await api('GET /me/drop-alerts')).items[0].drop };
}

describe(`Drops on ${Platform.OS}`, () => {
  it('sets an alarm that moves with the drop, obeys the profile and goes at sign-out', async () => {
    answerPermission(1);
    const { api, drop } = await askForFirstDrop();
    await waitFor(() => expect(alarms.has(drop.id)).toBe(true));

    const staff = await demoStaff('merchandiser');
    const saved = await staff.api(`GET /staff/drops/${drop.id}`);
    const startsAt = new Date(Date.parse(drop.startsAt) + 600_000).toISOString();
    await staff.api(`PUT /staff/drops/${drop.id}`, { ...saved, startsAt });
    await restartApp();
    await waitFor(() => expect(ringsAt(drop, startsAt)).toBe(true));

    for (const dropAlerts of [false, true]) {
      await act(async () => setMember(await api('PATCH /me', { notifications: { dropAlerts } })));
      await waitFor(() => expect(alarms.has(drop.id)).toBe(dropAlerts));
    }
    await act(signOut);
    await waitFor(() => expect(alarms.size).toBe(0));
  });

  it('saves Notify me without permission, and says that no alert will come', async () => {
    answerPermission(0);
    await askForFirstDrop();
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    expect(alarms.size).toBe(0);
  });
});
