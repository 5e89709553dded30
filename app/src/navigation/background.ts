import type { ComponentType } from 'react';
import { BagQueueRunner } from '../screens/bag/BagQueueRunner';
import { UnseenOrderOpener } from '../screens/checkout/UnseenOrderOpener';
import { DropAlarmKeeper } from '../screens/drops/DropAlarmKeeper';

/**
 * Components that draw nothing and run for as long as the app does, such as one that replays
 * offline edits. They mount once navigation is ready, and are part of the web's first load.
 */
export const backgroundTasks: ComponentType[] = [
  BagQueueRunner,
  UnseenOrderOpener,
  DropAlarmKeeper,
];
