import NativeTextReader from '../../specs/NativeTextReader';

function clampFraction(value) {
  return Math.min(1, Math.max(0, value));
}

// ML Kit's box for a line at the edge can extend past the image.
function clipToImage(line) {
  const x = clampFraction(line.x);
  const y = clampFraction(line.y);
  return {
    text: line.text,
    x,
    y,
    width: clampFraction(line.x + line.width) - x,
    height: clampFraction(line.y + line.height) - y,
  };
}

export function createTextReader() {
  return {
    async readLines({ uri }) {
      const lines = await NativeTextReader.readLines(uri);
      return lines.map(clipToImage);
    },
  };
}
