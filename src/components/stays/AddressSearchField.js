import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAddressSearch } from '../../hooks/useAddressSearch';
import { colors } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { FieldFrame } from '../forms/FieldFrame';
import { SearchBox } from '../forms/SearchBox';

/** Lists the geocoder's addresses for the typed text and passes the picked one to `onSelect`. */
export function AddressSearchField({ onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // The search box is uncontrolled, so a new key is what empties it.
  const [searchBoxKey, setSearchBoxKey] = useState(0);
  const { status, addresses } = useAddressSearch(text);
  const hasAddresses = addresses.length > 0;

  function selectAddress(address) {
    Keyboard.dismiss();
    setText('');
    setSearchBoxKey(searchBoxKey + 1);
    onSelect(address);
  }

  return (
    <FieldFrame label={t('addressSearch.label')} hint={hasAddresses && t('addressSearch.credit')}>
      <SearchBox
        key={searchBoxKey}
        label={t('addressSearch.label')}
        placeholder={t('addressSearch.placeholder')}
        onChangeText={setText}
      />
      {status === 'searching' && (
        <Notice tone="neutral" icon="hourglass-outline" message={t('addressSearch.searching')} />
      )}
      {status === 'failed' && (
        <Notice icon="cloud-offline-outline" message={t('addressSearch.failed')} />
      )}
      {status === 'done' && !hasAddresses && (
        <Notice tone="neutral" message={t('addressSearch.empty')} />
      )}
      {hasAddresses && (
        <ListGroup>
          {addresses.map((address, index) => (
            <ListRow
              key={index}
              leading={<Icon name="location" color={colors.accent} />}
              title={address.name ?? address.label}
              subtitle={address.name && address.label}
              trailing={null}
              onPress={() => selectAddress(address)}
            />
          ))}
        </ListGroup>
      )}
    </FieldFrame>
  );
}
