import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../../../jest/render-app';
import { findProduct, newProduct, tap } from '../../../../jest/shopping';

describe(`Product on ${Platform.OS}`, () => {
  it('opens the picture swiped to, zooms it, and closes on Back', async () => {
    const { id, colourways } = await findProduct('terrace low women');
    await renderApp(`/products/${id}`);
    await waitFor(() => expect(screen.getAllByTestId('product-picture').length).toBeGreaterThan(1));
    const second = screen.getAllByTestId('product-picture')[1];
    fireEvent(second, 'pageSelected', { nativeEvent: { position: 1 } });
    await userEvent.press(second);
    const viewer = await screen.findByTestId('product-viewer');
    expect(within(viewer).getByLabelText(colourways[0].alt).props.source.uri).toContain(
      colourways[0].imagePaths[1],
    );
    await tap('product-button-zoom');
    expect(screen.getByTestId('product-button-zoom')).toHaveAccessibleName('Zoom out');
    fireEvent(viewer, 'requestClose');
    expect(screen.queryByTestId('product-viewer')).toBeNull();
  });

  it('asks for a size before adding to the bag', async () => {
    const { api } = await renderApp(`/products/${(await newProduct()).id}`);
    await tap('product-button-add');
    const sheet = within(await screen.findByTestId('product-size-sheet'));
    await userEvent.press(await sheet.findByRole('radio', { name: 'M' }));
    await screen.findByTestId('snackbar');
    expect((await api('GET /bag')).lines).toMatchObject([{ size: 'M', quantity: 1 }]);
  });

  it('sends a guest to sign in for a members-only product, and adds nothing', async () => {
    const { api } = await renderApp(`/products/${(await newProduct({ membersOnly: true })).id}`);
    await userEvent.press(await screen.findByRole('button', { name: 'Members only' }));
    expect(await screen.findByTestId('join-field-email')).toBeOnTheScreen();
    expect((await api('GET /bag')).lines).toEqual([]);
  });
});
