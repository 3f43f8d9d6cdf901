import { createChecklistFile, createWorkbookFile } from '../../../../test/fixtures/workbooks';
import { getDistinctLabels } from './importPlan';
import { parseChecklist } from './parseChecklist';
import { createSampleFile } from './sampleFile';

const HEADER = ['Area', 'Point'];

function parseAreas(file) {
  return parseChecklist(file).areas.map(({ name, points }) => [name, ...getDistinctLabels(points)]);
}

function parseErrors(file) {
  return parseChecklist(file).rowErrors.map(({ rowNumber, reason }) => [rowNumber, reason]);
}

describe('header', () => {
  test.each([
    ['Area', 'Point'],
    [' BEREICH ', 'Prüfpunkt'],
    ['Raum:', 'Pruefpunkt*'],
    ['Bereich / Area', 'Inspection\npoint (required)'],
    ['Room\u00a0name', 'Pru\u0308f-punkt'],
  ])('accepts the titles %j and %j', (areaTitle, pointTitle) => {
    const rows = [
      [areaTitle, pointTitle],
      ['Hall', 'Floor'],
    ];

    expect(parseAreas(createWorkbookFile([{ rows }]))).toEqual([['Hall', 'Floor']]);
  });

  test('finds the columns in any order, among others, below title rows', () => {
    const rows = [
      ['Area', 'North'],
      [],
      [null, 'No.', 'Point', 'Area'],
      [null, 1, 'Floor', 'Hall'],
    ];

    expect(parseAreas(createWorkbookFile([{ rows }]))).toEqual([['Hall', 'Floor']]);
  });

  test('does not take a floor size for the area', () => {
    const rows = [
      ['Area (m²)', 'Room', 'Point'],
      [80, 'Hall', 'Floor'],
    ];

    expect(parseAreas(createWorkbookFile([{ rows }]))).toEqual([['Hall', 'Floor']]);
  });

  test('skips a header that is repeated after a page break', () => {
    const rows = [HEADER, ['Hall', 'Floor'], HEADER, ['Hall', 'Door']];

    expect(parseAreas(createWorkbookFile([{ rows }]))).toEqual([['Hall', 'Floor', 'Door']]);
  });
});

describe('sheets', () => {
  test('reads every visible sheet that has a header', () => {
    const file = createWorkbookFile([
      { name: 'Cover', rows: [['Tender 2027']] },
      { name: 'Old', rows: [HEADER, ['Cellar', 'Floor']], isHidden: true },
      { name: 'Ground', rows: [HEADER, ['Hall', 'Floor']] },
      { name: 'Upper', rows: [HEADER, ['Lift', 'Door'], ['Lift']] },
    ]);

    expect(parseChecklist(file)).toMatchObject({
      areas: [{ name: 'Hall' }, { name: 'Lift' }],
      rowErrors: [{ sheetName: 'Upper', rowNumber: 3 }],
      sheetNames: ['Ground', 'Upper'],
    });
  });
});

describe('merged cells', () => {
  test('fills a merged area name down', () => {
    const rows = [HEADER, ['Hall', 'Floor'], [null, 'Door'], ['Lift', 'Mirror']];

    expect(parseAreas(createWorkbookFile([{ rows, merges: ['A2:A3'] }]))).toEqual([
      ['Hall', 'Floor', 'Door'],
      ['Lift', 'Mirror'],
    ]);
  });

  test('reports a blank label beside a merged area name', () => {
    const rows = [HEADER, ['Hall', 'Floor'], [], [null, 'Door']];

    expect(parseErrors(createWorkbookFile([{ rows, merges: ['A2:A4'] }]))).toEqual([
      [3, 'missingLabel'],
    ]);
  });

  test('skips a section heading that spans both columns', () => {
    const rows = [HEADER, ['Ground floor'], ['Hall', 'Floor']];

    expect(parseChecklist(createWorkbookFile([{ rows, merges: ['A2:C2'] }]))).toMatchObject({
      areas: [{ name: 'Hall' }],
      rowErrors: [],
    });
  });
});

describe('blank area cells', () => {
  test('continue the area above when each area is named once', () => {
    const rows = [['Hall', 'Floor'], [null, 'Door'], [], ['Lift', 'Mirror'], [null, 'Buttons']];

    expect(parseAreas(createChecklistFile(rows))).toEqual([
      ['Hall', 'Floor', 'Door'],
      ['Lift', 'Mirror', 'Buttons'],
    ]);
  });

  test('belong to an area name that stands alone on the row above', () => {
    const file = createChecklistFile([['Hall'], [null, 'Floor'], [null, 'Door']]);

    expect(parseAreas(file)).toEqual([['Hall', 'Floor', 'Door']]);
    expect(parseErrors(file)).toEqual([]);
  });

  test('are errors when the other rows repeat their area', () => {
    const rows = [
      ['Hall', 'Floor'],
      ['Hall', 'Door'],
      [null, 'Mirror'],
      ['Lift', 'Buttons'],
    ];

    expect(parseErrors(createChecklistFile(rows))).toEqual([[4, 'missingArea']]);
  });

  test('do not continue an area of the previous sheet', () => {
    const file = createWorkbookFile([
      { rows: [HEADER, ['Hall', 'Floor']] },
      { rows: [HEADER, [null, 'Door']] },
    ]);

    expect(parseErrors(file)).toEqual([[2, 'missingArea']]);
  });
});

describe('values', () => {
  test.each([
    [101, '101'],
    [{ t: 'n', v: 7, z: '000' }, '007'],
    [{ t: 'n', v: 1.1, z: '0.00' }, '1.10'],
    [{ t: 'n', v: 12, z: '"Raum "0' }, 'Raum 12'],
    [{ t: 'n', v: 46392, z: 'm/d/yy' }, '05.01.2027'],
    [{ t: 'n', v: 46392, z: 'DD.MM.' }, '05.01.'],
    [{ t: 's', v: 'Hall 2', f: '"Hall "&2' }, 'Hall 2'],
    ['  Große\nHalle\u200b 🧹 ', 'Große Halle 🧹'],
    ['__proto__', '__proto__'],
  ])('reads %j as %j', (value, expectedName) => {
    expect(parseAreas(createChecklistFile([[value, 'Floor']]))).toEqual([[expectedName, 'Floor']]);
  });

  test.each([
    ['Sanitär', 'restroom'],
    ['Damen-WC', 'restroom'],
    ['RESTROOM', 'restroom'],
    ['Teeküche', 'kitchen'],
    ['Büroküche', 'kitchen'],
    ['Buero', 'office'],
    ['Stiegenhaus', 'stairwell'],
    ['Upstairs office', 'office'],
    ['New corridor', 'other'],
    [null, 'other'],
  ])('reads the kind %j as %s', (text, expectedKind) => {
    const file = createChecklistFile([['Hall', 'Floor', text]]);

    expect(parseChecklist(file).areas[0].kind).toBe(expectedKind);
  });

  test('takes the kind from any row of the area', () => {
    const file = createChecklistFile([
      ['Hall', null, 'office'],
      ['Hall', 'Floor'],
    ]);

    expect(parseChecklist(file).areas[0].kind).toBe('office');
  });

  test.each([
    [null, 'stairwell'],
    ['Other', 'other'],
  ])('gives "Stairwell A" with the kind %j the kind %s', (text, expectedKind) => {
    const file = createChecklistFile([['Stairwell A', 'Steps', text]]);

    expect(parseChecklist(file).areas[0].kind).toBe(expectedKind);
  });

  test('joins an area that is spelled in several ways, and lists each point once', () => {
    const file = createChecklistFile([
      ['Große Halle', 'Floor'],
      ['Lift', 'Floor'],
      ['GROSSE  HALLE', 'floor'],
      ['Ｇroße Halle.', 'Door'],
    ]);

    expect(parseAreas(file)).toEqual([
      ['Große Halle', 'Floor', 'Door'],
      ['Lift', 'Floor'],
    ]);
  });
});

describe('row errors', () => {
  test.each([
    [['Hall', '  '], 'missingLabel'],
    [[null, 'Floor'], 'missingArea'],
    [['Hall', 'x'.repeat(201)], 'labelTooLong'],
    [['x'.repeat(121), 'Floor'], 'areaTooLong'],
    [['Hall', { t: 'e', v: 0x17 }], 'formulaError'],
  ])('rejects only the invalid row, case %#', (row, expectedReason) => {
    const file = createChecklistFile([row, ['Lift', 'Door']]);

    expect(parseErrors(file)).toEqual([[2, expectedReason]]);
    expect(parseAreas(file)).toEqual([['Lift', 'Door']]);
  });

  test("gives Excel's row number despite title and blank rows", () => {
    const rows = [[], ['Checklist'], HEADER, ['Hall', 'Floor'], [], [], ['Hall']];

    expect(parseErrors(createWorkbookFile([{ rows }]))).toEqual([[7, 'missingLabel']]);
  });
});

test.each(['de', 'en'])('the %s sample file imports without errors', (language) => {
  const { areas, rowErrors } = parseChecklist(createSampleFile(language));

  expect(areas.map((area) => area.kind)).toEqual(['office', 'restroom', 'stairwell', 'kitchen']);
  expect(rowErrors).toEqual([]);
});
