function downloadFile({ uri, name }) {
  const link = document.createElement('a');
  link.href = uri;
  // The PDF stand-in produces HTML.
  link.download = name.replace(/\.pdf$/, '.html');
  link.click();
}

/** Downloads a shared file, and copies shared text to the clipboard. */
export function createShareStandIn(controls) {
  const outcome = controls.addControl({
    id: 'share',
    label: 'Share sheet',
    options: ['success', 'cancelled', 'failure'],
  });

  async function runShare(deliverContent) {
    if (outcome.getValue() === 'failure') {
      throw new Error('The share stand-in is set to fail.');
    }
    const isCancelled = outcome.getValue() === 'cancelled';
    if (!isCancelled) {
      await deliverContent();
    }
    return { isCancelled };
  }

  return {
    shareFile: file => runShare(() => downloadFile(file)),
    shareText: text => runShare(() => navigator.clipboard.writeText(text)),
  };
}
