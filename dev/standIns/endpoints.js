import { createHostEndpoints } from '../hosts/endpoints';

const RATE_HOST_OPTIONS = [
  { value: 'current', label: 'Same version' },
  { value: 'newer', label: 'Newer version' },
  { value: 'older', label: 'Older version' },
  { value: 'serverError', label: 'HTTP 500' },
  { value: 'timeout', label: 'Timeout' },
  { value: 'offline', label: 'Offline' },
  { value: 'badSignature', label: 'Bad signature' },
  { value: 'alteredByte', label: 'One altered byte' },
  { value: 'truncated', label: 'Truncated body' },
  { value: 'html', label: 'HTML body' },
  { value: 'badSchema', label: 'Bad schema' },
  { value: 'oversized', label: 'Oversized body' },
  { value: 'notConfigured', label: 'Not configured' },
];

const ECB_HOST_OPTIONS = [
  { value: 'valid', label: 'Daily file' },
  { value: 'slow', label: 'Slow reply' },
  { value: 'serverError', label: 'HTTP 500' },
  { value: 'timeout', label: 'Timeout' },
  { value: 'offline', label: 'Offline' },
  { value: 'html', label: 'HTML body' },
];

export function createEndpointsStandIn({ controls, hostUrl }) {
  const endpoints = createHostEndpoints(hostUrl);

  controls.addControl({
    id: 'rateHost',
    label: 'Rate host',
    options: RATE_HOST_OPTIONS,
    onChange: rateSetOutcome => {
      endpoints.rateSetUrl =
        rateSetOutcome === 'notConfigured'
          ? null
          : createHostEndpoints(hostUrl, { rateSetOutcome }).rateSetUrl;
    },
  });
  controls.addControl({
    id: 'ecbHost',
    label: 'ECB host',
    options: ECB_HOST_OPTIONS,
    onChange: ecbOutcome => {
      endpoints.ecbUrl = createHostEndpoints(hostUrl, { ecbOutcome }).ecbUrl;
    },
  });

  return endpoints;
}
