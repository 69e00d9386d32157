import {createContext, useContext} from 'react';

/** A story is laid out on this grid and scaled to the size at which it is shown or exported. */
export const STORY_GRID = {width: 360, height: 640};

export const STORY_PIXEL_SIZE = {width: 1080, height: 1920};

/** Story apps cover 250 of 1920 pixels at the top and at the bottom. */
export const COVERED_GRID_HEIGHT = 84;

export const StoryScaleContext = createContext(1);

/** Points per grid unit. */
export function useStoryScale(): number {
  return useContext(StoryScaleContext);
}
