import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { CircleCheck, Info, Plus, TriangleAlert } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { ignoreError } from '../../utils/errors';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { ThemedText } from '../common/ThemedText';

const STATUS_APPEARANCES = {
  added: { icon: CircleCheck, tone: 'success' },
  declined: { icon: TriangleAlert, tone: 'warning' },
  quickAction: { icon: Info, tone: 'accent' },
  unsupported: { icon: TriangleAlert, tone: 'warning' },
};

/** Explains the camera shortcut, adds it, and reports the outcome. */
export const ShortcutControl = ({ style }) => {
  const { cameraShortcut } = useServices().adapters;
  const { t } = useLocale();
  const [status, setStatus] = useState('available');

  useEffect(() => {
    cameraShortcut.getStatus().then(setStatus, ignoreError);
  }, [cameraShortcut]);

  const handleAdd = () =>
    cameraShortcut
      .requestShortcut(t('home.read'))
      .then(setStatus, () => setStatus('declined'));

  return (
    <View style={[styles.control, style]}>
      <ThemedText>{t('shortcut.explanation')}</ThemedText>
      {status !== 'available' && (
        <StatusMessage
          {...STATUS_APPEARANCES[status]}
          title={t(`shortcut.${status}`)}
        />
      )}
      {(status === 'available' || status === 'declined') && (
        <Button
          variant="tinted"
          icon={Plus}
          title={t('shortcut.add')}
          onPress={handleAdd}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  control: { gap: SPACING.md },
});
