import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const FILE_SCHEME = 'file://';
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.9,
  // Enough for small print on an A4 page, and bounds the recognizer's memory.
  maxWidth: 3200,
  maxHeight: 3200,
  assetRepresentationMode: 'compatible',
};

function getFileTypes(kind) {
  // Android providers report an unknown extension, often .json, as a binary stream.
  const untyped = Platform.OS === 'android' ? ['application/octet-stream'] : [];
  const tsv =
    Platform.OS === 'android'
      ? 'text/tab-separated-values'
      : 'public.tab-separated-values-text';
  return kind === 'library'
    ? [types.json, ...untyped]
    : [types.csv, tsv, types.plainText, types.xls, types.xlsx, untyped].flat();
}

/** The file system module takes paths, and does not decode a URI's escapes. */
export function convertUriToPath(uri) {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

async function pickDocument(kind) {
  try {
    const [pickedFile] = await pick({ type: getFileTypes(kind) });
    return pickedFile;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickFile({ kind }) {
  const pickedFile = await pickDocument(kind);
  if (!pickedFile) {
    return null;
  }
  const name = pickedFile.name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{ uri: pickedFile.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for ${name}: ${copy.copyError}`);
  }
  const size =
    pickedFile.size ??
    Number((await BlobUtil.fs.stat(convertUriToPath(copy.localUri))).size);
  return { uri: copy.localUri, name, size };
}

async function readBytes(uri) {
  return fromBase64(
    await BlobUtil.fs.readFile(convertUriToPath(uri), 'base64'),
  );
}

/** Each file has its own directory, so that it keeps `name` in a share sheet. */
async function writeTemporaryFile({ name, bytes }) {
  const directory = `${BlobUtil.fs.dirs.CacheDir}/${nanoid()}`;
  const path = `${directory}/${name.replace(/\//g, '-')}`;
  await BlobUtil.fs.mkdir(directory);
  await BlobUtil.fs.writeFile(path, toBase64(bytes), 'base64');
  return convertPathToUri(path);
}

async function deleteFile(uri) {
  const path = convertUriToPath(uri);
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

// The image picker checks neither the permission nor that a camera exists.
async function takePhoto(camera) {
  let status = await camera.getStatus();
  if (status === 'undetermined') {
    status = await camera.requestPermission();
  }
  if (status !== 'granted') {
    return {
      errorCode: status === 'unavailable' ? 'camera_unavailable' : 'permission',
    };
  }
  return launchCamera({ ...PHOTO_OPTIONS, saveToPhotos: false });
}

async function pickPhoto({ source }, camera) {
  const { assets, didCancel, errorCode, errorMessage } = await (source ===
  'camera'
    ? takePhoto(camera)
    : launchImageLibrary(PHOTO_OPTIONS));
  if (errorCode) {
    const message = `pickPhoto from ${source} failed: ${errorMessage ?? errorCode}`;
    throw Object.assign(new Error(message), { code: errorCode });
  }
  return didCancel ? null : { uri: assets[0].uri };
}

/** Every URI that this service returns is a temporary copy that the caller deletes. */
export function createFiles({ camera }) {
  return {
    deleteFile,
    pickFile,
    pickPhoto: options => pickPhoto(options, camera),
    readBytes,
    writeTemporaryFile,
  };
}
