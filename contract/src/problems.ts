/** Every refusal's stable code, with its HTTP status. */
export const PROBLEM_STATUS = {
  invalid_request: 400,
  unknown_region: 400,
  unauthenticated: 401,
  members_only: 403,
  forbidden: 403,
  not_found: 404,
  stale_version: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,

  // Catalogue
  wishlist_full: 409,
  too_many_people: 409,

  // Accounts
  wrong_code: 400,
  code_expired: 400,
  provider_refused: 400,
  email_unverified: 403,
  last_admin: 409,
  too_many_addresses: 409,

  // Bag and checkout
  bag_empty: 409,
  bag_full: 409,
  /** With `variantId` and `available` for the first short line, and all of them as `lines`. */
  out_of_stock: 409,
  /** With `variantId`, as are `not_started`, `app_only` and, for a line, `members_only`. */
  not_for_sale: 409,
  not_started: 403,
  app_only: 403,
  /** With `variantId` and `limit`. */
  over_limit: 409,
  /** With the new `quote`. */
  total_changed: 409,
  /** With `orderId`, as is `key_reused`. */
  order_pending: 409,
  key_reused: 422,
  /** With a `reason` from `PROMO_REFUSALS`. */
  promo_refused: 422,
  voucher_refused: 422,
  payment_method_refused: 422,
  too_many_unpaid: 429,
  gateway_unavailable: 503,

  // After the order
  /** With the order's `orderStatus`. */
  move_refused: 409,
  payment_due: 409,
  wrong_collection_code: 422,
  returns_closed: 409,
  withdrawal_closed: 409,
  /** With `variantId` and `available`, as is `exchange_unavailable`. */
  not_returnable: 409,
  exchange_unavailable: 409,

  // Membership
  too_many_interests: 409,
  event_full: 409,
  event_started: 409,
  /** With `missing`. */
  too_few_points: 409,

  // Staff
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

export interface FieldProblem {
  /** Dotted, such as `address.postcode`. */
  path: string;
  message: string;
}

/** The body of an `application/problem+json` answer. Facts, such as `available`, sit beside the code. */
export interface Problem {
  status: number;
  code: ProblemCode;
  detail: string;
  fields?: FieldProblem[];
  [fact: string]: unknown;
}
