import { fireEvent, screen } from '@testing-library/react-native';
import { demoStaff, renderApp } from '../../../../jest/render-app';

test('a merchandiser adds a code, typed in pounds and London time', async () => {
  const session = await demoStaff('merchandiser');
  const code = `APP${Date.now()}`;
  await renderApp('staff/list/promotions', session);
  fireEvent.press(await screen.findByTestId('staff-button-add'));
  fireEvent.press(await screen.findByTestId('staff-button-save'));
  expect(await screen.findByText('Not saved. Check: Code, Percent off')).toBeTruthy();

  const typed = { code, percentOff: '15', minSubtotalMinor: '49,9', validTo: '2099-06-30' };
  for (const [name, text] of Object.entries(typed))
    fireEvent.changeText(screen.getByTestId(`staff-field-${name}`), text);
  fireEvent.press(screen.getByTestId('staff-button-save'));
  await screen.findByText('Saved');
  const { items } = await session.api(`GET /staff/promotions?q=${code}`);
  expect(await session.api(`GET /staff/promotions/${items[0].id}`)).toMatchObject({
    percentOff: 15,
    minSubtotalMinor: 4990,
    validTo: '2099-06-30T23:00:00.000Z',
  });
});

test('on a phone, import points to a browser', async () => {
  await renderApp('staff/import', await demoStaff('merchandiser'));
  expect(await screen.findByText(/done in a browser/)).toBeTruthy();
});
