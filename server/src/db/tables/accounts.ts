import type { SavedAddress } from '@shop/contract';
import type { Generated } from 'kysely';
import type { MailContent } from '../../mail/layout';

export interface AccountTables {
  outbox: {
    id: string;
    recipient: string;
    content: MailContent;
    urgent: boolean;
    tries: Generated<number>;
    dueAt: Date;
    expiresAt: Date | null;
  };
  attempts: { key: string; count: number; resetsAt: Date };
  signInCodes: { emailKey: string; codeHash: string; triesLeft: number; expiresAt: Date };
  providerLinks: { issuer: string; subject: string; memberId: string };
  addresses: Required<SavedAddress>;
}
