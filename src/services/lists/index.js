import { createCamera } from './camera';
import { createFiles } from './files';

export function createListsServices() {
  return { camera: createCamera(), files: createFiles() };
}
