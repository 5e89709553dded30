import type { ReturnRequest } from '@shop/contract';
import type { ColumnType } from 'kysely';

export interface ReturnTables {
  returns: Omit<ReturnRequest, 'lines' | 'heldUntil' | 'createdAt' | 'receivedAt'> & {
    /** Among its order's returns, from 1. */
    position: number;
    region: string;
    idempotencyKey: string | null;
    lines: ColumnType<ReturnRequest['lines'], string, string>;
    refundId: string | null;
    heldUntil: Date | null;
    createdAt: Date;
    receivedAt: Date | null;
  };
}
