import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CircleAlert } from '../../theme/icons';
import { Notice } from './Notice';

/** A notice that reports the outcome of an action, and is announced to screen readers. */
export const StatusMessage = ({
  title,
  icon = CircleAlert,
  tone = 'error',
  style,
}) => {
  useAnnouncement(title);
  return <Notice icon={icon} tone={tone} title={title} style={style} />;
};
