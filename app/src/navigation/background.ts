import type { ComponentType } from 'react';

/**
 * Components that draw nothing and run for as long as the app does, such as one that replays
 * offline edits. They mount once navigation is ready, and are part of the web's first load.
 */
export const backgroundTasks: ComponentType[] = [];
