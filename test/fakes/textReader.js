const CENTERED_BOX = { x: 0.3, y: 0.47, width: 0.4, height: 0.06 };

/** Returns fixed lines for every image. A string stands for a centered line. */
export function createFakeTextReader() {
  let lines = [];
  return {
    readLines: async () => lines,

    setLines(nextLines) {
      lines = nextLines.map(line =>
        typeof line === 'string' ? { text: line, ...CENTERED_BOX } : line,
      );
    },
  };
}
