// Fails unless English and German have the same files, keys and placeholders.
import { readdirSync } from 'node:fs';
import { fromRoot, readJson, report } from '../project.js';

const FOLDER = 'app/src/translations';

const flatten = (key, value) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(`${key}.${name}`, inner));

const wordingIn = language =>
  new Map(
    readdirSync(fromRoot(FOLDER, language)).flatMap(file =>
      flatten(file.replace('.json', ''), readJson(`${FOLDER}/${language}/${file}`)),
    ),
  );

const placeholders = text => [...new Set(text.match(/(?<=\{\{\s*)\w+/g))].sort().join(', ');

function faultOf(english, german) {
  if (!english?.trim()) return 'has no English';
  if (!german?.trim()) return 'has no German';
  const [en, de] = [english, german].map(placeholders);
  return en !== de && `takes (${en}) in English but (${de}) in German`;
}

const [english, german] = ['en', 'de'].map(wordingIn);
for (const key of new Set([...english.keys(), ...german.keys()])) {
  const fault = faultOf(english.get(key), german.get(key));
  if (!fault) continue;
  report(`${key} ${fault}`);
  process.exitCode = 1;
}
