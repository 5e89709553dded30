export * from './problems';
export * from './routes';
export * from './urls';

export * from './rules/address-forms';
export * from './rules/geography';
export * from './rules/locale';
export * from './rules/membership';
export * from './rules/money';
export * from './rules/rich-text';
export * from './rules/roles';

export * from './schemas/address';
export * from './schemas/common';
export * from './schemas/event';
export * from './schemas/feed';
export * from './schemas/import';
export * from './schemas/interest';
export * from './schemas/member';
export * from './schemas/reward';
export * from './schemas/shop';
export * from './schemas/story';

export * from './rules/catalogue-terms';
export * from './rules/colours';
export * from './rules/drops';
export * from './rules/prices';
export * from './rules/size-scales';
export * from './rules/sizes';
export * from './rules/sports';
export * from './rules/words';
export * from './schemas/listing';
export * from './schemas/product';
export * from './schemas/product-input';
export * from './schemas/saved-sizes';
export * from './schemas/wishlist';

export * from './rules/delivery-date';
export * from './rules/order-links';
export * from './rules/order-moves';
export * from './rules/payment-methods';
export * from './rules/points';
export * from './rules/pricing';
export * from './rules/shares';
export * from './schemas/bag';
export * from './schemas/checkout';
export * from './schemas/order';
export * from './schemas/payment';

export * from './rules/refunds';
export * from './rules/return-window';
export * from './schemas/fulfilment';
export * from './schemas/returns';
export { RECORD_FIELDS, type FieldsOf, type SavedRecord } from './routes/staff';
export * from './rules/editable';
export * from './rules/field-faults';
export * from './schemas/staff';
