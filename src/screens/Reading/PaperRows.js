import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ButtonGroup } from '../../components/common/ButtonGroup';
import { ControlRow } from '../../components/common/ControlRow';
import { Divider } from '../../components/common/Divider';
import { Notice } from '../../components/common/Notice';
import { OptionRow } from '../../components/common/OptionRow';
import { Thumbnail } from '../../components/Thumbnail';
import { MAX_PAGE_COUNT } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { FilePlus, FileText, Info, Trash2 } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/metrics';
import { PassageButton } from './PassageButton';
import { PassageText } from './PassageText';
import { useReadingContext } from './ReadingContext';

// The paper looks like one card, but is drawn in rows so that the list can be virtualised.

export const PaperHeaderRow = ({ surfaceStyle }) => {
  const { actions, session } = useReadingContext();
  const { t, formatDayAndTime } = useLocale();
  const styles = useStyles(buildStyles);
  const { read } = useObservable(session);
  const photoPaths = session.getPhotoPaths();
  const description = formatDayAndTime(read.createdAt);

  return (
    <View style={[styles.cardSlice, styles.cardTop, surfaceStyle]}>
      {photoPaths.length > 0 ? (
        <OptionRow
          leading={<Thumbnail path={photoPaths[0]} />}
          title={t(
            photoPaths.length > 1 ? 'reading.seePhotos' : 'reading.seePhoto',
          )}
          description={description}
          onPress={actions.showPhoto}
        />
      ) : (
        <ControlRow
          icon={FileText}
          title={t('reading.sharedText')}
          description={description}
        />
      )}
      <Divider />
    </View>
  );
};

export const PaperTextRow = ({ row, surfaceStyle }) => {
  const styles = useStyles(buildStyles);

  return (
    <View style={[styles.cardSlice, surfaceStyle]}>
      <PassageButton
        passages={row.passages}
        style={row.isParagraphStart && styles.paragraphStart}
      >
        <PassageText isBody passage={row.passages[0]} variant="reading" />
      </PassageButton>
    </View>
  );
};

export const PaperFooterRow = ({ surfaceStyle }) => {
  const { actions, session } = useReadingContext();
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const pageCount = useObservable(
    session,
    () => session.getPhotoPaths().length,
  );

  return (
    <>
      <View style={[styles.cardSlice, styles.cardBottom, surfaceStyle]} />
      <View style={[styles.actions, surfaceStyle]}>
        {pageCount >= MAX_PAGE_COUNT && (
          <Notice
            icon={Info}
            title={t('reading.pageLimit', { limit: MAX_PAGE_COUNT })}
          />
        )}
        <ButtonGroup>
          {pageCount > 0 && pageCount < MAX_PAGE_COUNT && (
            <Button
              variant="secondary"
              icon={FilePlus}
              title={t('reading.addPage')}
              onPress={actions.addPage}
            />
          )}
          <Button
            variant="danger"
            icon={Trash2}
            title={t('common.delete')}
            onPress={() => actions.openPanel('delete')}
          />
        </ButtonGroup>
      </View>
    </>
  );
};

const buildStyles = ({ colors, borderWidth }) =>
  StyleSheet.create({
    cardSlice: {
      paddingHorizontal: SPACING.lg,
      backgroundColor: colors.cardBackground,
      borderColor: colors.divider,
      borderLeftWidth: borderWidth,
      borderRightWidth: borderWidth,
    },
    cardTop: {
      paddingTop: SPACING.xs,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      borderTopWidth: borderWidth,
    },
    cardBottom: {
      height: RADIUS.card,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      borderBottomWidth: borderWidth,
    },
    paragraphStart: { paddingTop: SPACING.md },
    actions: { gap: SPACING.md, paddingVertical: SPACING.lg },
  });
