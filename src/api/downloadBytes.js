import axios from 'axios';

/**
 * GETs `url`. Resolves to `{ bytes }`, or to `{ error }` where `error` is
 * 'timeout', 'tooLarge', 'serverError' or 'unreachable'.
 */
export async function downloadBytes(url, { timeoutMs, maxByteCount }) {
  // React Native's XMLHttpRequest ignores axios's `maxContentLength`, and on iOS
  // its `timeout` restarts with each packet. Aborting enforces both limits.
  const controller = new AbortController();
  let abortReason = null;
  function abortRequest(reason) {
    abortReason = reason;
    controller.abort();
  }
  const timer = setTimeout(() => abortRequest('timeout'), timeoutMs);

  try {
    const response = await axios.get(url, {
      headers: { 'Cache-Control': 'no-cache' },
      responseType: 'arraybuffer',
      signal: controller.signal,
      withCredentials: false,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > maxByteCount) {
          abortRequest('tooLarge');
        }
      },
    });
    const bytes = new Uint8Array(response.data);
    return bytes.length > maxByteCount ? { error: 'tooLarge' } : { bytes };
  } catch (error) {
    const isHttpError = error.response?.status >= 300;
    return {
      error: abortReason ?? (isHttpError ? 'serverError' : 'unreachable'),
    };
  } finally {
    clearTimeout(timer);
  }
}
