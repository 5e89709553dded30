import type { ScreenTable } from '../../navigation/screen-entry';

export type FeedParams = {
  Feed: undefined;
  Story: { storyId: string };
  Interests: undefined;
};

export const feedScreens: ScreenTable<FeedParams> = {
  Feed: { link: '', load: () => import('./FeedScreen').then(m => m.FeedScreen) },
  Story: { link: 'stories/:storyId', load: () => import('./StoryScreen').then(m => m.StoryScreen) },
  Interests: {
    link: 'interests',
    load: () => import('./InterestsScreen').then(m => m.InterestsScreen),
  },
};
