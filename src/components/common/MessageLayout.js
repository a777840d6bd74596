import { ButtonGroup } from './ButtonGroup';
import { EmptyState } from './EmptyState';
import { ScreenLayout } from './ScreenLayout';

/** A whole screen for one message. `children` are the buttons that lead on from it. */
export const MessageLayout = ({ topBar, children, ...emptyStateProps }) => (
  <ScreenLayout
    topBar={topBar}
    footer={children && <ButtonGroup>{children}</ButtonGroup>}
  >
    <EmptyState {...emptyStateProps} />
  </ScreenLayout>
);
