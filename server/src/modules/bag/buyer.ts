import type { Region } from '@shop/contract';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../../http/guards';

/** All that decides what someone may buy. */
export interface Buyer {
  shopperId: string;
  memberId: string | null;
  region: Region;
  /** Sent `X-Client: app`. A marketing rule, since anyone can send it. */
  isApp: boolean;
}

export interface CallingBuyer extends Buyer {
  memberEmail: string | null;
  ip: string;
}

export function buyerOf(call: { caller: Caller; request: FastifyRequest }): CallingBuyer {
  const { shopperId, member, region } = call.caller;
  const { headers, ip } = call.request;
  return {
    shopperId,
    memberId: member?.id ?? null,
    memberEmail: member?.email ?? null,
    region,
    isApp: headers['x-client'] === 'app',
    ip,
  };
}
