export { parsePack } from './pack/parsePack';
