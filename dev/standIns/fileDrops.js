/** Reports the first file that is dropped on the browser window. */
export function createFileDropsStandIn() {
  return {
    subscribeToDrops(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener(
        'dragover',
        event => event.preventDefault(),
        options,
      );
      window.addEventListener(
        'drop',
        event => {
          event.preventDefault();
          const [file] = event.dataTransfer.files;
          if (file) {
            const uri = URL.createObjectURL(file);
            listener({ uri, name: file.name, size: file.size });
          }
        },
        options,
      );
      return () => controller.abort();
    },
  };
}
