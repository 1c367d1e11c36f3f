import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {
  assembleRateSet,
  findOverlaps,
  RateSetSchema,
} from '../../src/domain/rates';
import {
  createNextVersion,
  createSignedFile,
  MAX_SIGNED_FILE_BYTE_COUNT,
} from '../../src/domain/rates/update';

const VERSION_FILE_NAME = 'version.json';

function readJsonFile(filePath) {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`${filePath}: ${error.message}`);
  }
}

function readJurisdictions(sourceDirectory) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(name => name.endsWith('.json') && name !== VERSION_FILE_NAME)
    .sort()
    .map(name => readJsonFile(path.join(sourceDirectory, name)));
}

function describeIssue(issue) {
  const recordId = issue.path?.[1]?.value?.id ?? 'rate set';
  return `${recordId} (${v.getDotPath(issue) ?? 'root'}): ${issue.message}`;
}

function validateRateSet(rateSet) {
  const { issues } = v.safeParse(RateSetSchema, rateSet);
  const problems = issues
    ? issues.map(describeIssue)
    : findOverlaps(rateSet).map(ids => `${ids.join(' and ')} overlap.`);
  if (problems.length > 0) {
    throw new Error(['The rate set is invalid:', ...problems].join('\n'));
  }
}

/**
 * Validates the rates in `sourceDirectory`, signs them under the next version
 * and records that version. Writes nothing when the app would refuse the file.
 */
export function writeSignedRateSet({
  sourceDirectory,
  outputPath,
  keyPair,
  trustedPublicKey,
  date,
}) {
  if (trustedPublicKey && keyPair.publicKey !== trustedPublicKey) {
    throw new Error(
      `The key's public half is ${keyPair.publicKey}; the app trusts ${trustedPublicKey}.`,
    );
  }
  const versionPath = path.join(sourceDirectory, VERSION_FILE_NAME);
  const versionFields = {
    version: createNextVersion(readJsonFile(versionPath).version, date),
    publishedOn: date,
  };
  const rateSet = assembleRateSet({
    ...versionFields,
    jurisdictions: readJurisdictions(sourceDirectory),
  });
  validateRateSet(rateSet);

  const file = createSignedFile(rateSet, keyPair.privateKey);
  if (file.length > MAX_SIGNED_FILE_BYTE_COUNT) {
    throw new Error(
      `The file has ${file.length} bytes; the app accepts ${MAX_SIGNED_FILE_BYTE_COUNT}.`,
    );
  }
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, file);
  writeFileSync(versionPath, `${JSON.stringify(versionFields, null, 2)}\n`);
  return rateSet;
}
