// The table is large and rarely read, so it loads on first use.
const loadLicenses = () => require('./licenses.json');

/** Returns `{ name, license, paragraphIndexes }` for each open-source package in the app. */
export function listLicensedPackages() {
  return loadLicenses().packages;
}

export function getLicenseNotice({ paragraphIndexes }) {
  return paragraphIndexes.map((index) => loadLicenses().paragraphs[index]).join('\n\n');
}
