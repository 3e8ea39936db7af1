// Tells the preview how a file was taken, so that the admin can see it and change it.
import maxBy from 'lodash/maxBy.js';
import { looksLikeMonth } from '../../../domain/dates/written.js';
import { UPLOADS } from '../entities/index.js';
import { asHeader } from './header.js';

const SAMPLES = { count: 3, withinRows: 200, length: 40 };

function samplesOf(rows, index) {
  const cells = rows
    .slice(0, SAMPLES.withinRows)
    .map(row => row.cells[index]?.slice(0, SAMPLES.length).toWellFormed());
  return [...new Set(cells)].filter(Boolean).slice(0, SAMPLES.count);
}

// Another upload that reads more of the file, including a telling column that this one leaves.
function lookalikeOf(header, upload) {
  if (upload.isOwnExport?.(header.found)) return undefined;
  const unread = new Set(
    header.unread
      .filter(({ id }) => !Object.hasOwn(header.chosen, id))
      .map(({ index }) => index),
  );
  const fitting = Object.entries(UPLOADS)
    .filter(([, other]) => other !== upload)
    .map(([entity, other]) => ({
      entity,
      other,
      ...asHeader(header.cells, other),
    }))
    .filter(
      ({ other, missing, score, found }) =>
        !missing.length &&
        score > header.score &&
        Object.entries(found).some(
          ([key, [{ index }]]) =>
            unread.has(index) &&
            (other.columns[key].required || other.columns[key].telling),
        ),
    );
  const best = maxBy(fitting, 'score');
  return best && { entity: best.entity, label: best.other.label };
}

export function describeSource(header, rows, upload, { remembered }) {
  const { found, months, candidates } = header;
  const keyOf = heading =>
    Object.keys(found).find(key => found[key].includes(heading)) ?? null;
  return {
    sheet: header.table.sheet,
    headerRow: header.row,
    remembered: Boolean(remembered?.columns.has(header.signature)),
    headings: header.headings
      .map(heading => ({
        name: heading.name,
        key: keyOf(heading),
        across: months.includes(heading),
        isMonth: Boolean(upload.monthsAcross) && looksLikeMonth(heading.month),
        samples: samplesOf(rows, heading.index),
      }))
      .filter(({ samples }, at) => samples.length || header.headings[at].text),
    missing: header.missing.map(key => ({
      key,
      candidates: candidates[key]?.map(({ name }) => name) ?? [],
    })),
    looksLike: lookalikeOf(header, upload),
  };
}
