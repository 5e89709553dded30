/** The package's `sportswear-shop/gateway` entry, for the author of a gateway module. */
export * from './conformance';
export type * from './gateway';
