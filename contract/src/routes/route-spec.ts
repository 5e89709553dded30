import type { z } from 'zod';
import type { StaffRole } from '../rules/roles';

/**
 * Who may call a route. `public` never reads the token, `visitor` reads it when one is sent,
 * `shopper` needs a guest's or a member's, and a list needs one of those roles (or admin).
 */
export type Access = 'public' | 'visitor' | 'shopper' | 'member' | readonly StaffRole[];

export interface RouteSpec {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The JSON answer. Without one the route answers 204, or a file of type `produces`. */
  response?: z.ZodType;
  produces?: string;
  status?: number;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RouteTable = Record<`${Method} /${string}`, RouteSpec>;
