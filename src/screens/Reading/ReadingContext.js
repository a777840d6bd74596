import { createContext, useContext } from 'react';

/** Gives the list's rows `{session, playback, wordFollower, actions, playFromUtterance}`. */
export const ReadingContext = createContext(null);

export function useReadingContext() {
  return useContext(ReadingContext);
}
