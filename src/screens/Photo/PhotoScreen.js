import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { CaptionedValue } from '../../components/common/CaptionedValue';
import { IconButton } from '../../components/common/IconButton';
import { MessageLayout } from '../../components/common/MessageLayout';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Stepper } from '../../components/common/Stepper';
import { TopBar } from '../../components/common/TopBar';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { ChevronLeft, ChevronRight, ImageOff } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { Magnifier, ZOOM_RANGE } from './Magnifier';

const PhotoScreen = ({ navigation, route }) => {
  const { adapters, readSessions } = useServices();
  const { t, formatPercent } = useLocale();
  const [session] = useState(() =>
    readSessions.openSession(route.params.readId),
  );
  // A photo's path changes once it has been stored.
  useObservable(session);
  const photoPaths = session.getPhotoPaths();
  const [pageIndex, setPageIndex] = useState(0);
  const [zoom, setZoom] = useState(ZOOM_RANGE.min);
  const [missingPath, setMissingPath] = useState(null);
  const photoPath = photoPaths[pageIndex];
  const pageCount = photoPaths.length;

  const renderPageButton = (icon, label, targetIndex) => (
    <IconButton
      allowsRepeat
      variant="tinted"
      icon={icon}
      label={label}
      disabled={targetIndex < 0 || targetIndex >= pageCount}
      onPress={() => {
        setPageIndex(targetIndex);
        setZoom(ZOOM_RANGE.min);
      }}
    />
  );

  const topBar = (
    <TopBar
      title={
        pageCount > 1
          ? t('photo.pageTitle', { page: pageIndex + 1, total: pageCount })
          : t('photo.title')
      }
      onBack={navigation.goBack}
      actions={
        pageCount > 1 && (
          <>
            {renderPageButton(
              ChevronLeft,
              t('photo.previousPage'),
              pageIndex - 1,
            )}
            {renderPageButton(ChevronRight, t('photo.nextPage'), pageIndex + 1)}
          </>
        )
      }
    />
  );

  if (photoPath === missingPath) {
    return (
      <MessageLayout topBar={topBar} icon={ImageOff} title={t('photo.missing')}>
        <Button title={t('common.close')} onPress={navigation.goBack} />
      </MessageLayout>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <Stepper
        value={zoom}
        range={ZOOM_RANGE}
        formatValue={formatPercent}
        decreaseLabel={t('photo.zoomOut')}
        increaseLabel={t('photo.zoomIn')}
        onChange={setZoom}
      >
        <CaptionedValue
          caption={t('photo.zoom')}
          text={formatPercent(zoom)}
          style={styles.zoomValue}
        />
      </Stepper>
    </View>
  );

  return (
    <ScreenLayout isScrollable={false} topBar={topBar} footer={footer}>
      <Magnifier
        key={pageIndex}
        uri={adapters.fileSystem.getFileUri(photoPath)}
        zoom={zoom}
        onZoomChange={setZoom}
        onError={() => setMissingPath(photoPath)}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  footer: { alignItems: 'center' },
  zoomValue: { paddingHorizontal: SPACING.xl },
});

export default PhotoScreen;
