import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAirportNames } from '../../data/airports';
import { searchAirports, suggestAirports } from '../../domain/trips/searchAirports';
import { colors } from '../../styles/tokens';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';
import { SearchBox } from '../forms/SearchBox';

/** Picks an airport code, or null. Until the user types, it lists airports of `countryCodes`. */
export function AirportSheet({ title, countryCodes, isClearable, onSelect, onDismiss }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const airports = query.trim() ? searchAirports(query) : suggestAirports(countryCodes);

  function renderAirport(airport) {
    const { name = t('airports.useCode'), city } = getAirportNames(airport, i18n.language);
    return (
      <ListRow
        key={airport.code}
        leading={<Tag label={airport.code} color={colors.info} style={styles.code} />}
        title={name}
        subtitle={city}
        trailing={null}
        onPress={() => onSelect(airport.code)}
      />
    );
  }

  return (
    <Sheet
      title={title}
      toolbar={
        <SearchBox
          label={t('airports.search')}
          placeholder={t('airports.placeholder')}
          onChangeText={setQuery}
        />
      }
      footer={
        isClearable && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.clearField', { label: title })}
            onPress={() => onSelect(null)}
          />
        )
      }
      onDismiss={onDismiss}
    >
      <View style={styles.results}>
        {airports.map(renderAirport)}
        {airports.length === 0 && <Notice tone="neutral" message={t('airports.empty')} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // About the space above the keyboard, so the sheet does not jump as the results change.
  results: { minHeight: 200 },
  code: { justifyContent: 'center', minWidth: 52, minHeight: 32 },
});
