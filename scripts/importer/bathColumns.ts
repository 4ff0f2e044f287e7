/** One number of baths from however many columns a file gives them. */
import { propertySchema } from '../../src/services/catalog/schema';
import { baths } from './cells/counts';
import type { ListingFields } from './columns';
import { quoted } from './report';
import type { Row } from './table/csv';
import type { Sheet } from './table/sheet';

export function bathsReader(
  sheet: Sheet<ListingFields>,
): (row: Row) => number | undefined {
  const main =
    sheet.has('fullBaths') && (sheet.has('halfBaths') || !sheet.has('baths'))
      ? 'fullBaths'
      : 'baths';
  sheet.ignore(main === 'baths' ? 'fullBaths' : 'baths');
  sheet.reportAbsent('error', [main]);
  const { line, cells } = sheet.header;
  const halves = cells.find(heading =>
    /half.*ba|ba.*half|powder/i.test(heading),
  );
  if (halves && !sheet.has('halfBaths')) {
    sheet.report.error(
      { line },
      `does ${quoted(halves)} count half baths? If so, rename it "Half Baths". If not, remove it`,
    );
  }

  // 2.5 beside one half bath shows that the column has counted them already.
  const isTotal =
    main === 'baths' &&
    (/total/i.test(sheet.heading(main)) ||
      sheet.rows
        .filter(row => Number(sheet.cell(row, 'halfBaths')) > 0)
        .map(row => baths(sheet.cell(row, main)))
        .some(
          reading => 'value' in reading && !Number.isInteger(reading.value),
        ));

  return row => {
    const count = sheet.read(row, main);
    const partial =
      (sheet.read(row, 'halfBaths') ?? 0) * 0.5 +
      (sheet.read(row, 'threeQuarterBaths') ?? 0) * 0.75;
    if (count === undefined) {
      return undefined;
    }
    const full = isTotal ? count - partial : count;
    const fault =
      partial > 0 && (full < 0 || !Number.isInteger(full))
        ? 'may or may not include the half baths beside it. Give full baths in a column named "Full Baths"'
        : propertySchema.shape.baths.safeParse(full + partial).error?.issues[0]
            ?.message;
    if (fault) {
      const where = sheet.at(row, main);
      sheet.report.error(
        partial > 0
          ? {
              ...where,
              subject: `${where.subject} (with ${partial} in other columns)`,
            }
          : where,
        fault,
      );
      return undefined;
    }
    return full + partial;
  };
}
