import packageLock from '../../package-lock.json';
import packageManifest from '../../package.json';
import { listLicensedPackages } from '../../src/data/licenses';

it.each(['expo-updates', 'expo-insights', 'expo-observe', 'expo-camera'])(
  'does not install %s, which sends data',
  (name) => {
    const paths = Object.keys(packageLock.packages).filter((path) =>
      path.endsWith(`node_modules/${name}`),
    );

    expect(paths).toEqual([]);
  },
);

it('bundles a licence notice for every dependency that is in a release build', () => {
  const licensedNames = listLicensedPackages().map(({ name }) => name);

  const unlistedNames = Object.keys(packageManifest.dependencies).filter(
    (name) => !licensedNames.includes(name),
  );

  expect(unlistedNames).toEqual(['expo-build-properties', 'expo-dev-client']);
});
