import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createOutcomeHandler, sendBody } from './createOutcomeHandler';

const SLOW_REPLY_DELAY_MS = 2500;

const referenceXml = readFileSync(path.join(__dirname, 'referenceRates.xml'));

const sendReferenceXml = response =>
  sendBody(response, 'text/xml', referenceXml);

export const handleEcbRequest = createOutcomeHandler({
  valid: sendReferenceXml,
  slow: response => setTimeout(sendReferenceXml, SLOW_REPLY_DELAY_MS, response),
});
