import { createSheet, findMedian, findMode } from './sheet';
import { splitLines } from './splitLines';

const MIN_TABULAR_SHARE = 0.4;

const getCenterX = line => line.x + line.width / 2;
const getCenterY = line => line.y + line.height / 2;

/** Estimates the tilt of the page from each line's nearest neighbour to the right. */
function estimateSlope(lines) {
  const slopes = lines.flatMap(line => {
    const measureRise = other => getCenterY(other) - getCenterY(line);
    const [neighbour] = lines
      .filter(other => other.x > line.x + line.width)
      .filter(other => Math.abs(measureRise(other)) < line.height * 0.75)
      .sort((a, b) => a.x - b.x);
    return neighbour
      ? [measureRise(neighbour) / (getCenterX(neighbour) - getCenterX(line))]
      : [];
  });
  return findMedian(slopes) ?? 0;
}

function groupIntoRows(lines) {
  const slope = estimateSlope(lines);
  const tolerance = findMedian(lines.map(line => line.height)) * 0.6;
  const leveledLines = lines
    .map(line => ({
      ...line,
      level: getCenterY(line) - slope * getCenterX(line),
    }))
    .sort((a, b) => a.level - b.level);
  const rows = [];
  for (const line of leveledLines) {
    const row = rows[rows.length - 1];
    if (
      row &&
      line.level - findMedian(row.map(cell => cell.level)) <= tolerance
    ) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.x - b.x));
}

/** Returns the horizontal extent of each column, from the fullest common kind of row. */
function findColumns(rows) {
  const cellCounts = rows.map(row => row.length);
  const modalCount = findMode(cellCounts.filter(count => count > 1)).value;
  const repeatedCounts = cellCounts.filter(
    (count, index) => cellCounts.indexOf(count) !== index,
  );
  const columnCount = Math.max(modalCount, ...repeatedCounts);
  const fullRows = rows.filter(row => row.length === columnCount);
  return fullRows[0].map((cell, index) => ({
    start: findMedian(fullRows.map(row => row[index].x)),
    end: findMedian(fullRows.map(row => row[index].x + row[index].width)),
  }));
}

function assignToColumns(row, columns) {
  const cells = columns.map(() => '');
  for (const { text, x, width } of row) {
    // A negative overlap is the distance to the column.
    const overlaps = columns.map(
      ({ start, end }) => Math.min(end, x + width) - Math.max(start, x),
    );
    const index = overlaps.indexOf(Math.max(...overlaps));
    cells[index] = `${cells[index]} ${text}`;
  }
  return cells;
}

/**
 * Rebuilds a table from recognized text.
 *
 * @param {{text: string, x: number, y: number, width: number, height: number}[]} lines
 */
export function readPhotoSheet(lines) {
  const rows = groupIntoRows(lines);
  const tabularCount = rows.filter(row => row.length > 1).length;
  if (tabularCount <= MIN_TABULAR_SHARE * rows.length) {
    const texts = rows.map(row => row.map(line => line.text).join(' '));
    return createSheet(splitLines(texts));
  }
  const columns = findColumns(rows);
  return createSheet(rows.map(row => assignToColumns(row, columns)));
}
