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
