import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type FeedParams = {
  Feed: undefined;
  Story: { storyId: string };
  Interests: undefined;
};

export const feedScreens: ScreenTable<FeedParams> = {
  Feed: { link: '', load: unbuilt },
  Story: { link: 'stories/:storyId', load: unbuilt },
  Interests: { link: 'interests', load: unbuilt },
};
