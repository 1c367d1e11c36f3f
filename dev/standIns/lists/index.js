import { createCameraStandIn } from './camera';
import { createFilesStandIn } from './files';
import { createTextReaderStandIn } from './textReader';

export function createListsStandIns() {
  return {
    camera: createCameraStandIn(),
    files: createFilesStandIn(),
    textReader: createTextReaderStandIn(),
  };
}
