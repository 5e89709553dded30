import type { Interest, LocalEvent, Redemption, Reward, Story } from '@shop/contract';
import type { Generated } from 'kysely';

interface Versioned {
  version: Generated<number>;
}

export interface MembershipTables {
  interests: Interest & Versioned;
  stories: Omit<Story, 'publishedAt' | 'interests' | 'products'> &
    Versioned & { publishedAt: Date };
  dropAlerts: { shopperId: string; dropId: string };
  events: Omit<LocalEvent, 'startsAt' | 'endsAt' | 'registeredCount' | 'registered'> &
    Versioned & { startsAt: Date; endsAt: Date };
  registrations: {
    eventId: string;
    memberId: string;
    status: 'active' | 'cancelled';
    createdAt: Date;
  };
  rewards: Reward & Versioned;
  redemptions: Redemption & { memberId: string; idempotencyKey: string | null; currency: string };
}
