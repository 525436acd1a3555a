import { useState } from 'react';

import { colors, radii, spacing } from '../../src/styles/tokens';
import { PREVIEW_CONTROLS } from './previewControls';

const PHONE_SIZES = ['390x844', '320x568', '430x932', '844x390'];

function SelectControl({ label, value, defaultLabel, values, onChange }) {
  return (
    <label style={styles.control}>
      {label}
      <select
        style={styles.select}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      >
        {defaultLabel && <option value="">{defaultLabel}</option>}
        {values.map((optionValue) => (
          <option key={optionValue}>{optionValue}</option>
        ))}
      </select>
    </label>
  );
}

function toQueryString(options) {
  return `?${new URLSearchParams(Object.entries(options).filter(([, value]) => value))}`;
}

/** Shows the app in a phone-sized frame, beside the controls that configure its fakes. */
export function PreviewShell({ initialOptions }) {
  const [options, setOptions] = useState(initialOptions);
  const [phoneSize, setPhoneSize] = useState(PHONE_SIZES[0]);
  const [width, height] = phoneSize.split('x');

  function changeOption(name, value) {
    const nextOptions = { ...options, [name]: value };
    window.history.replaceState(null, '', toQueryString(nextOptions));
    setOptions(nextOptions);
  }

  return (
    <main style={styles.page}>
      <iframe
        title="Tabifuda"
        src={toQueryString(options)}
        width={width}
        height={height}
        style={styles.phone}
      />
      <aside style={styles.panel}>
        <h1 style={styles.title}>Tabifuda preview</h1>
        <SelectControl
          label="Phone size"
          value={phoneSize}
          values={PHONE_SIZES}
          onChange={setPhoneSize}
        />
        {PREVIEW_CONTROLS.map(({ name, ...control }) => (
          <SelectControl
            key={name}
            {...control}
            value={options[name] ?? ''}
            onChange={(value) => changeOption(name, value)}
          />
        ))}
      </aside>
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'safe center',
    justifyContent: 'safe center',
    gap: spacing.xxxl,
    padding: spacing.lg,
    overflow: 'auto',
    background: colors.input,
    font: '13px system-ui, sans-serif',
  },
  phone: {
    flexShrink: 0,
    maxHeight: '92vh',
    border: '8px solid black',
    borderRadius: radii.sheet,
    background: colors.screen,
  },
  panel: { display: 'grid', flexShrink: 0, gap: spacing.sm, width: 220 },
  title: { margin: 0, color: colors.text, fontSize: 18 },
  control: { display: 'grid', gap: 2, color: colors.supportingText },
  select: {
    padding: 6,
    border: `1px solid ${colors.strongBorder}`,
    borderRadius: radii.tag,
    background: colors.bar,
    color: colors.text,
  },
};
