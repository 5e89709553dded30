import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { newMember, renderApp } from '../../../jest/render-app';
import { Skeleton } from '../../components/design-system';
import { queryCache } from '../../services/query-cache';

const LINKS = [
  '/',
  '/shop',
  // One page of results, since a longer list ends in a skeleton of the next.
  '/products?sport=golf',
  '/search',
  '/collections',
  '/drops',
  '/events',
  '/rewards',
  '/orders',
  '/sizes',
  '/interests',
];

/** A browser draws text that lies outside a Text; a phone does not. */
const strayText = node =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(child =>
        typeof child === 'string' ? [child] : strayText(child),
      );

it.each(LINKS)(`draws %s on ${Platform.OS} with no error and no stray text`, async link => {
  const errors = jest.spyOn(console, 'error');
  await renderApp(link, await newMember());
  await screen.findAllByRole('heading');
  await waitFor(() => {
    expect(queryCache.isFetching()).toBe(0);
    expect(screen.UNSAFE_queryAllByType(Skeleton)).toHaveLength(0);
  });
  expect(strayText(screen.toJSON())).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
