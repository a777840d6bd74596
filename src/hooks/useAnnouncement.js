import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Announces `text` to the screen reader when it appears or changes. */
export function useAnnouncement(text) {
  const { announcer } = useServices();

  useEffect(() => {
    if (text) {
      announcer.announceText(text);
    }
  }, [announcer, text]);
}
