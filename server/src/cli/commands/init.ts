import {
  emailSchema,
  LANGUAGES,
  lineOfText,
  minorPerUnit,
  regionSchema,
  SIZE_SYSTEMS,
} from '@shop/contract';
import { Command } from 'commander';
import kebabCase from 'lodash/kebabCase.js';
import { z } from 'zod';
import { systemClock } from '../../clock';
import { REGION_DEFAULTS } from '../../modules/regions/defaults';
import { countryNames, isCountry, isCurrency, isTimeZone } from '../../modules/regions/known-codes';
import { createLiveShop, type LiveShopPlan } from '../../modules/shop-info/create-live-shop';
import { listNeeds, unmetNeeds } from '../../modules/shop-info/live-needs';
import { OperatorError } from '../../operator-error';
import { report, withDatabase } from '../context';

const commaList = z.string().transform(list => list.split(/\s*,\s*/));

const { shape } = regionSchema;
const optionsSchema = z.object({
  name: lineOfText(60),
  admin: emailSchema,
  region: z.string().toUpperCase().pipe(shape.code),
  regionName: shape.name.optional(),
  countries: commaList.pipe(
    z.array(z.string().toUpperCase().refine(isCountry, 'must be two-letter country codes')),
  ),
  currency: z.string().toUpperCase().refine(isCurrency, 'must be such as GBP'),
  timeZone: z.string().refine(isTimeZone, 'must be such as Europe/London'),
  address: shape.seller.shape.address,
  language: shape.language,
  sizes: shape.sizeSystem,
  taxRate: z.coerce.number().min(0).max(100),
  paymentMethods: commaList.pipe(shape.paymentMethods),
});

function readPlan(options: Record<string, string>): LiveShopPlan {
  const { data, error } = optionsSchema.safeParse({ countries: options.region, ...options });
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `--${kebabCase(String(path[0]))}: ${message}`,
    );
    throw new OperatorError(faults.join('\n'));
  }
  const { name, admin, region: code, countries, currency } = data;
  const inCurrency = (hundredths: number): number => (hundredths / 100) * minorPerUnit(currency);
  return {
    name,
    adminEmail: admin,
    region: {
      ...REGION_DEFAULTS,
      code,
      name: data.regionName ?? ((isCountry(code) && countryNames.of(code)) || code),
      countries,
      currency,
      timeZone: data.timeZone,
      language: data.language,
      sizeSystem: data.sizes,
      taxRateBps: Math.round(data.taxRate * 100),
      deliveryFeeMinor: inCurrency(REGION_DEFAULTS.deliveryFeeMinor),
      freeDeliveryFromMinor: inCurrency(REGION_DEFAULTS.freeDeliveryFromMinor),
      guestReturnFeeMinor: inCurrency(REGION_DEFAULTS.guestReturnFeeMinor),
      paymentMethods: data.paymentMethods,
      seller: { name, address: data.address, email: admin, taxNumber: '' },
    },
  };
}

export const initCommand = new Command('init')
  .description('create a live shop with its first admin and region')
  .requiredOption('--name <name>', "the shop's name")
  .requiredOption('--admin <email>', 'the first admin, who signs in with a code sent there')
  .requiredOption('--region <code>', 'the first region, such as GB')
  .requiredOption('--currency <code>', 'its currency, such as GBP')
  .requiredOption('--time-zone <zone>', 'its time zone, such as Europe/London')
  .requiredOption('--address <text>', "the seller's postal address, for receipts")
  .option('--countries <codes>', "where it delivers (default: the region's code)")
  .option('--region-name <name>', "(default: the country's name)")
  .option('--language <code>', LANGUAGES.join(' or '), REGION_DEFAULTS.language)
  .option('--sizes <system>', SIZE_SYSTEMS.join(', '), REGION_DEFAULTS.sizeSystem)
  .option('--tax-rate <percent>', 'the tax that prices include', '0')
  .option('--payment-methods <ids>', 'comma-separated', 'payOnCollection,payOnDelivery')
  .showHelpAfterError()
  .action((options: Record<string, string>) => {
    const plan = readPlan(options);
    return withDatabase(async ({ db }, settings) => {
      await createLiveShop(db, plan, systemClock.now());
      report(
        `Created the live shop "${plan.name}". Run \`serve\`, and sign in as ${plan.adminEmail}.`,
      );
      const needs = unmetNeeds(settings, [plan.region]);
      if (needs.length > 0) report(listNeeds(needs));
    });
  });
