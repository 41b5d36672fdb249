import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy, sortByName } from '@/domain/collections';

import { PROJECT_ROOT } from './expoCli';
import { reflowText } from './reflowText';
import type { ShippedPackage } from './shippedPackages';

interface LicenseSource {
  name: string;
  license: string;
  filePaths: string[];
}

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)(\.(md|txt))?$/i;
const APACHE_LICENSE_PATH = path.join(__dirname, 'texts/Apache-2.0.txt');
const META_LICENSE_PATH = path.join(PROJECT_ROOT, 'node_modules/react-native/LICENSE');

/** For packages published without a licence file. Meta's name its MIT licence in each file header. */
const LICENSE_PATHS_BY_PACKAGE: Record<string, string> = {
  '@react-native/assets-registry': META_LICENSE_PATH,
  '@react-native/js-polyfills': META_LICENSE_PATH,
  '@react-native/normalize-colors': META_LICENSE_PATH,
  '@react-native/virtualized-lists': META_LICENSE_PATH,
  'metro-runtime': META_LICENSE_PATH,
  formik: APACHE_LICENSE_PATH,
};

const FONTS: LicenseSource[] = [
  {
    name: 'Nunito',
    license: 'OFL-1.1',
    filePaths: [path.join(PROJECT_ROOT, 'node_modules/@expo-google-fonts/nunito/LICENSE_FONT')],
  },
  {
    // @expo/vector-icons ships the font of @mdi/font 7.4.47, but not that package's licence file.
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    filePaths: [path.join(__dirname, 'texts/Pictogrammers.txt'), APACHE_LICENSE_PATH],
  },
];

function findLicenseFiles({ name, directory }: ShippedPackage): string[] {
  const fileNames = readdirSync(directory).filter((file) => LICENSE_FILE_PATTERN.test(file));
  if (fileNames.length > 0) return fileNames.sort().map((file) => path.join(directory, file));
  const licensePath = LICENSE_PATHS_BY_PACKAGE[name];
  if (!licensePath) {
    throw new Error(`${name} has no licence file and no entry in LICENSE_PATHS_BY_PACKAGE`);
  }
  return [licensePath];
}

/** Several installed versions of one package share a notice. */
function listLibraries(packages: ShippedPackage[]): LicenseSource[] {
  const versionsByName = groupBy(packages, ({ name }) => name);
  return sortByName(
    [...versionsByName].map(([name, versions]) => ({
      name,
      license: [...new Set(versions.map(({ license }) => license))].join(', '),
      filePaths: versions.flatMap(findLicenseFiles),
    })),
  );
}

/** Returns the content of frontend/assets/licenseNotices.json. */
export function buildLicenseNotices(packages: ShippedPackage[]) {
  const texts: string[] = [];
  function createNotice({ name, license, filePaths }: LicenseSource) {
    const fileTexts = filePaths.map((filePath) => reflowText(readFileSync(filePath, 'utf8')));
    const text = [...new Set(fileTexts)].join('\n\n');
    if (!texts.includes(text)) texts.push(text);
    return { name, license, textIndex: texts.indexOf(text) };
  }
  return {
    fonts: FONTS.map(createNotice),
    libraries: listLibraries(packages).map(createNotice),
    texts,
  };
}
