import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { newEmail, readSignInCode, renderApp, restartApp } from '../../../../jest/render-app';
import { requireMember } from '../../../navigation/join';

describe(`joining on ${Platform.OS}`, () => {
  it('takes a suggested email and a pasted code, then carries on with what was asked', async () => {
    const email = newEmail();
    const carryOn = jest.fn();
    await renderApp('/profile');
    await screen.findByTestId('profile-card-guest');
    await act(async () => requireMember(carryOn, { email }));
    expect(await screen.findByTestId('join-field-email')).toHaveDisplayValue(email);

    await userEvent.press(screen.getByTestId('join-button-send'));
    const field = await screen.findByTestId('join-field-code');
    fireEvent.changeText(field, `${await readSignInCode(email)} is your sign-in code`);
    await waitFor(() => expect(carryOn).toHaveBeenCalledTimes(1));
    expect(await screen.findByTestId('profile-card-member')).toHaveTextContent(email, {
      exact: false,
    });

    await restartApp('/profile');
    expect(await screen.findByTestId('profile-card-member')).toBeOnTheScreen();
  });

  it("refuses a provider's answer to a sign-in that this device did not begin", async () => {
    await renderApp('/join/return?answer=Y29kZT14');
    expect(await screen.findByText(/That sign-in didn't finish/)).toBeOnTheScreen();
  });
});
