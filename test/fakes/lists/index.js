import { createFakeCamera } from './camera';
import { createFakeFiles } from './files';
import { createFakeTextReader } from './textReader';

export function createListsFakes() {
  const files = createFakeFiles();
  return {
    camera: createFakeCamera({ files }),
    files,
    textReader: createFakeTextReader(),
  };
}
