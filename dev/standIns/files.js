const ACCEPTED_TYPES = {
  library: '.json',
  photo: 'image/*',
  priceList: '.csv,.tsv,.txt,.xls,.xlsx',
};

function chooseFile(kind) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[kind];
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      const uri = URL.createObjectURL(file);
      resolve({ uri, name: file.name, size: file.size });
    });
    input.click();
  });
}

/** Files are blob URLs, and both pickers are the browser's file dialog. */
export function createFilesStandIn() {
  return {
    pickFile: ({ kind }) => chooseFile(kind),
    pickPhoto: () => chooseFile('photo'),
    async readBytes(uri) {
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    async writeTemporaryFile({ name, bytes }) {
      return URL.createObjectURL(new File([bytes], name));
    },
    async deleteFile(uri) {
      URL.revokeObjectURL(uri);
    },
  };
}
