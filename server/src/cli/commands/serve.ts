import { Command } from 'commander';
import { report, withDatabase } from '../context';
import { serveShop } from '../serve-shop';

export const serveCommand = new Command('serve').description('serve an existing shop').action(() =>
  withDatabase((database, settings) =>
    serveShop(database, settings, ({ shop, address }) => {
      report(`${shop.identity.name} (${shop.identity.mode}) is open at ${address}`);
    }),
  ),
);
