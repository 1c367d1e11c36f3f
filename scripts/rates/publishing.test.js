import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { bundledRateSet } from '../../src/domain/rates';
import { readSignedRateSet } from '../../src/domain/rates/update';
import { readKeyFile, writeKeyFile } from './keyFile';
import { writeSignedRateSet } from './writeSignedRateSet';

let directory;
let keyPath;
let options;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'shelfward-rates-'));
  keyPath = path.join(directory, 'key.pem');
  options = {
    sourceDirectory: path.join(directory, 'rates'),
    outputPath: path.join(directory, 'dist', 'rate-set.json'),
    trustedPublicKey: writeKeyFile(keyPath),
    keyPair: readKeyFile(keyPath),
    date: '2099-03-01',
  };
  fs.cpSync(path.join(__dirname, '../../data/rates'), options.sourceDirectory, {
    recursive: true,
  });
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function editUkRates(editRates) {
  const filePath = path.join(options.sourceDirectory, 'uk.json');
  const jurisdiction = JSON.parse(fs.readFileSync(filePath, 'utf8'));
  editRates(jurisdiction.schedules[0].rows);
  fs.writeFileSync(filePath, JSON.stringify(jurisdiction));
}

describe('writeKeyFile', () => {
  test('does not overwrite an existing key', () => {
    expect(() => writeKeyFile(keyPath)).toThrow('EEXIST');
  });

  test('refuses a path inside the repository', () => {
    expect(() => writeKeyFile(path.join(__dirname, 'key.pem'))).toThrow(
      'inside the repository',
    );
  });
});

describe('writeSignedRateSet', () => {
  test('writes a file that the app reads as the bundled rates', async () => {
    writeSignedRateSet(options);

    const { rateSet } = await readSignedRateSet(
      fs.readFileSync(options.outputPath),
      options.trustedPublicKey,
    );

    const sortById = rates =>
      [...rates].sort((left, right) => left.id.localeCompare(right.id));
    expect(sortById(rateSet.rates)).toEqual(sortById(bundledRateSet.rates));
  });

  test('gives each publication a higher version', () => {
    const versions = [1, 2].map(() => writeSignedRateSet(options).version);

    expect(versions).toEqual(['2099.03.01.1', '2099.03.01.2']);
  });

  test('refuses a key that the app does not trust', () => {
    expect(() =>
      writeSignedRateSet({ ...options, trustedPublicKey: '00'.repeat(32) }),
    ).toThrow('the app trusts');
  });

  test('names an invalid field and writes nothing', () => {
    editUkRates(rates => (rates[0].amount = '1,5'));

    expect(() => writeSignedRateSet(options)).toThrow(/uk-.*amount/);
    expect(fs.existsSync(options.outputPath)).toBe(false);
  });

  test('refuses two rates for the same goods and dates', () => {
    editUkRates(rates => rates.push({ ...rates[0], abvAbove: 2 }));

    expect(() => writeSignedRateSet(options)).toThrow(/uk-excise.* overlap/);
  });
});
