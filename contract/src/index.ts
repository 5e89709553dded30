export * from './problems';
export * from './routes';
export * from './urls';

export * from './rules/address-forms';
export * from './rules/locale';
export * from './rules/money';
export * from './rules/rich-text';
export * from './rules/roles';

export * from './schemas/address';
export * from './schemas/common';
export * from './schemas/member';
export * from './schemas/shop';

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
