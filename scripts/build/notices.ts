import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE = /^(licen[cs]e|copying|notice)/i;

/** The licenses of the packages that these files belong to, which must travel with a bundle. */
export function thirdPartyNotices(files: string[]) {
  const folders = new Set(files.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []));
  return [...folders]
    .sort()
    .map((folder) => {
      const read = (name: string) => readFileSync(join(folder, name), 'utf8');
      const { name, version, license } = JSON.parse(read('package.json')) as Record<string, string>;
      const texts = readdirSync(folder, { withFileTypes: true })
        .filter((entry) => entry.isFile() && LICENSE_FILE.test(entry.name))
        .map((entry) => read(entry.name));
      return [['=====', name, version, license].join(' '), ...texts].join('\n\n');
    })
    .join('\n\n');
}
