import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useStyles } from '../context/ThemeContext';
import { FileText } from '../theme/icons';
import { SPACING } from '../theme/metrics';
import { IconBadge } from './common/IconBadge';

/** A small picture of the photo at the absolute `path`, or an icon if there is none. */
export const Thumbnail = ({ path }) => {
  const { fileSystem } = useServices().adapters;
  const styles = useStyles(buildStyles);
  const [failedPath, setFailedPath] = useState(null);

  if (!path || path === failedPath) {
    return <IconBadge icon={FileText} />;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        resizeMethod="resize"
        source={{ uri: fileSystem.getFileUri(path) }}
        onError={() => setFailedPath(path)}
        style={styles.image}
      />
    </View>
  );
};

const buildStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderColor: colors.outline,
      borderRadius: SPACING.sm,
      borderWidth: 1,
    },
    image: { width: 46, height: 58 },
  });
