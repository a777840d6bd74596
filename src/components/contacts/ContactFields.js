import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTACT_NAME_LENGTH } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import {
  getCallingCode,
  removeCallingCode,
} from '../../services/contactValidation';
import { ChevronDown, CircleCheck, TriangleAlert } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { StatusMessage } from '../common/StatusMessage';
import { getFieldStyle, TextField } from '../common/TextField';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { CountrySheet } from './CountrySheet';
import { PhoneNumberText } from './PhoneNumberText';

/** The fields of a form from `useContactForm`. */
export const ContactFields = ({ form }) => {
  const { t, formatRegion } = useLocale();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const phoneInputRef = useRef(null);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);

  const { values, parsedName, parsedPhone, status, updateValues } = form;
  const region = parsedPhone.region ?? values.region;

  const formatError = ({ error }) =>
    error && status !== 'editing'
      ? t(`contacts.errors.${error}`, { limit: MAX_CONTACT_NAME_LENGTH })
      : undefined;

  // A typed country code would override the chosen country.
  const handleCountrySelect = newRegion => {
    updateValues({ region: newRegion, phone: removeCallingCode(values.phone) });
    setIsChoosingCountry(false);
  };

  return (
    <>
      {status === 'failed' && <StatusMessage title={t('common.saveFailed')} />}
      <TextField
        label={t('contacts.name')}
        value={values.name}
        error={formatError(parsedName)}
        autoCapitalize="words"
        enterKeyHint="next"
        onChangeText={name => updateValues({ name })}
        onSubmitEditing={() => phoneInputRef.current.focus()}
      />
      <TextField
        ref={phoneInputRef}
        label={t('contacts.phone')}
        value={values.phone}
        error={formatError(parsedPhone)}
        inputLang="en"
        inputMode="tel"
        onChangeText={phone => updateValues({ phone })}
      />
      {parsedPhone.phone && (
        <Notice
          icon={parsedPhone.isUnusual ? TriangleAlert : CircleCheck}
          tone={parsedPhone.isUnusual ? 'warning' : 'success'}
          message={t(
            parsedPhone.isUnusual
              ? 'contacts.unusualNumber'
              : 'contacts.savedAs',
          )}
        >
          <PhoneNumberText variant="button" phone={parsedPhone.phone} />
        </Notice>
      )}
      <View style={styles.countryField}>
        <ThemedText variant="bodyStrong">{t('contacts.country')}</ThemedText>
        <Touchable
          label={`${t('contacts.country')}, ${formatRegion(region)}`}
          onPress={() => setIsChoosingCountry(true)}
          style={styles.countryButton}
        >
          <ThemedText variant="button" style={styles.countryName}>
            {formatRegion(region)}
          </ThemedText>
          <ThemedText lang="en" color={colors.foregroundMuted}>
            {getCallingCode(region)}
          </ThemedText>
          <Icon icon={ChevronDown} />
        </Touchable>
      </View>
      {isChoosingCountry && (
        <CountrySheet
          selectedRegion={region}
          onSelect={handleCountrySelect}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
};

const buildStyles = theme =>
  StyleSheet.create({
    countryField: { gap: SPACING.sm },
    countryButton: {
      ...getFieldStyle(theme),
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    countryName: { flexGrow: 1, maxWidth: '100%' },
  });
