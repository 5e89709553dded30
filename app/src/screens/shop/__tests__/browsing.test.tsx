import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { apiAs, newGuest, renderApp } from '../../../../jest/render-app';

const list = (query: string) => apiAs()(`GET /products?region=GB&${query}`);

async function expectList({ total, items }, words = 'products') {
  await screen.findByText(`${total} ${words}`);
  await waitFor(() =>
    expect(screen.getAllByTestId('card-title')[0]).toHaveTextContent(items[0].title),
  );
}

describe(`browsing on ${Platform.OS}`, () => {
  it('leads from a range to a list, which a filter narrows and its chip widens', async () => {
    const [kids, red] = [await list('gender=kids'), await list('gender=kids&colour=red')];
    await renderApp('/shop/kids');
    await userEvent.press(await screen.findByTestId('shop-chip-all'));
    await expectList(kids);

    await userEvent.press(screen.getByTestId('list-chip-colour'));
    await userEvent.press(await screen.findByRole('checkbox', { name: `Red ${red.total}` }));
    await userEvent.press(await screen.findByRole('button', { name: `Show ${red.total} results` }));
    await expectList(red);

    await userEvent.press(await screen.findByRole('button', { name: 'Remove filter: Red' }));
    await expectList(kids);
  });

  it("narrows a search to what is in stock in a person's sizes", async () => {
    const guest = await newGuest();
    await guest.api('POST /me/sizes', { nickname: 'Sam', sizes: ['clothing:M'] });
    await renderApp('/search?q=jackte', guest);
    expect(await screen.findByText('Showing results for “jacket”')).toBeOnTheScreen();

    await userEvent.press(await screen.findByRole('button', { name: 'Sam' }));
    await expectList(await list('q=jacket&size=clothing:M'), 'in stock for Sam');
  });
});
