import Papa from "papaparse";

import { formatCsvRows, getOffsetHours } from "@/features/export/csv-format";

test.each([
  ["en", '"Press",64.2,1200\r\n"Mill",,0\r\n'],
  ["de", '"Press";64,2;1200\r\n"Mill";;0\r\n'],
] as const)(
  "formatCsvRows uses the delimiter and decimal separator of %s",
  (language, expected) => {
    const rows = [
      ["Press", 64.2, 1200],
      ["Mill", null, 0],
    ];

    expect(formatCsvRows(rows, language)).toBe(expected);
  },
);

describe.each([
  ["en", ","],
  ["de", ";"],
] as const)("in %s", (language, delimiter) => {
  test.each(["Rüsten; Öl", "a, b", 'the "big" press', "line 1\nline 2\r\nline 3", "  indented"])(
    "the text %j survives parsing",
    (text) => {
      const csv = formatCsvRows([[text, 1]], language);

      const options = { delimiter, newline: "\r\n", skipEmptyLines: true } as const;
      expect(Papa.parse(csv, options).data).toEqual([[text, "1"]]);
    },
  );
});

test.each(["=1+1", "+49 170", "-5", "@SUM(A1)", " =1+1", "\t=1+1", "\n=1+1", "=A1\nline 2"])(
  "formatCsvRows prefixes the formula-like text %j with an apostrophe",
  (text) => {
    expect(formatCsvRows([[text]], "en")).toBe(`"'${text}"\r\n`);
  },
);

test.each(["0042", "1.10", "2,50", "12E3", "1234567890123456"])(
  "formatCsvRows prefixes the text %j, which a spreadsheet would alter as a number",
  (text) => {
    expect(formatCsvRows([[text]], "en")).toBe(`"'${text}"\r\n`);
  },
);

test("formatCsvRows leaves a part number that is a plain integer unchanged", () => {
  expect(formatCsvRows([["4711"]], "en")).toBe("4711\r\n");
});

test.each([
  ["en", "-33,-0.5\r\n"],
  ["de", "-33;-0,5\r\n"],
] as const)("a negative number stays a number in %s", (language, expected) => {
  expect(formatCsvRows([[-33, -0.5]], language)).toBe(expected);
});

test("formatCsvRows writes floating point residue as 0 instead of an exponent", () => {
  expect(formatCsvRows([[7.1e-15, 0.1 + 0.2]], "en")).toBe("0,0.3\r\n");
});

test.each([
  ["2027-01-12T06:00:00+01:00", 1],
  ["2027-01-12T06:00:00-03:30", -3.5],
  ["2027-01-12T06:00:00+05:45", 5.75],
  ["2027-01-12T06:00:00Z", 0],
])("getOffsetHours(%s) is %d", (instant, expected) => {
  expect(getOffsetHours(instant)).toBe(expected);
});
