import { ChevronRight } from '../../theme/icons';
import { Icon } from './Icon';
import { ROW_STYLE, RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

/** A row that opens a page or starts an action. `leading` goes before the label. */
export const OptionRow = ({ leading, onPress, ...labelProps }) => (
  <Touchable
    label={[labelProps.title, labelProps.description]
      .filter(Boolean)
      .join(', ')}
    onPress={onPress}
    style={ROW_STYLE}
  >
    {leading}
    <RowLabel {...labelProps} />
    <Icon icon={ChevronRight} />
  </Touchable>
);
