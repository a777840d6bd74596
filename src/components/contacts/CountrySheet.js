import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { foldText } from '../../analysis/foldText';
import { useLocale } from '../../context/LocaleContext';
import {
  getCallingCode,
  listPhoneRegions,
} from '../../services/contactValidation';
import { SearchX } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { RadioCard } from '../common/RadioCard';
import { Sheet } from '../common/Sheet';
import { StatusMessage } from '../common/StatusMessage';
import { TextField } from '../common/TextField';

/** Every country by name. The search also takes the English name and the calling code. */
function listCountries({ t, lang, formatRegion }) {
  const collator = new Intl.Collator(lang);
  return listPhoneRegions()
    .map(region => {
      const name = formatRegion(region);
      const callingCode = getCallingCode(region);
      const englishName = t(region, { ns: 'regions', lng: 'en' });
      return {
        region,
        name,
        callingCode,
        searchText: foldText(`${name} ${englishName} ${callingCode}`),
      };
    })
    .sort((first, second) => collator.compare(first.name, second.name));
}

export const CountrySheet = ({ selectedRegion, onSelect, onClose }) => {
  const locale = useLocale();
  const { t } = locale;
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(locale), [locale]);
  const foldedQuery = foldText(query.trim());

  return (
    <Sheet isFullHeight title={t('contacts.country')} onClose={onClose}>
      <FlatList
        data={countries.filter(country =>
          country.searchText.includes(foldedQuery),
        )}
        keyExtractor={country => country.region}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <TextField
            label={t('contacts.findCountry')}
            value={query}
            inputMode="search"
            onChangeText={setQuery}
          />
        }
        ListEmptyComponent={
          <StatusMessage
            icon={SearchX}
            tone="accent"
            title={t('contacts.noCountry')}
          />
        }
        renderItem={({ item: country }) => (
          <RadioCard
            title={country.name}
            description={country.callingCode}
            descriptionLang="en"
            isSelected={country.region === selectedRegion}
            onPress={() => onSelect(country.region)}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // The content's padding keeps the field's focus outline from being clipped.
  list: { marginHorizontal: -SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.xs },
});
