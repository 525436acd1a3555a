import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { BorderCrossingChoice } from '../components/emergency/BorderCrossingChoice';
import { CountryPill } from '../components/emergency/CountryPill';
import { CountryPrompt } from '../components/emergency/CountryPrompt';
import { EmergencyDirectory } from '../components/emergency/EmergencyDirectory';
import { useCurrentCountryCode } from '../hooks/useCurrentCountryCode';

export function EmergencyScreen() {
  const { t } = useTranslation();
  const currentCountryCode = useCurrentCountryCode();
  const [selectedCountryCode, setSelectedCountryCode] = useState(null);
  const countryCode = selectedCountryCode ?? currentCountryCode;

  // The key resets the scroll position, so that a new country opens on its three main numbers.
  return (
    <Screen
      key={countryCode}
      header={
        <ScreenHeader title={t('emergency.title')}>
          {countryCode && (
            <CountryPill countryCode={countryCode} onSelect={setSelectedCountryCode} />
          )}
        </ScreenHeader>
      }
    >
      <BorderCrossingChoice countryCode={countryCode} onSelect={setSelectedCountryCode} />
      {countryCode ? (
        <EmergencyDirectory countryCode={countryCode} />
      ) : (
        <CountryPrompt onSelect={setSelectedCountryCode} />
      )}
    </Screen>
  );
}
