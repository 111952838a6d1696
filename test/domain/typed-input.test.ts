import fc from "fast-check";

import { parseCount, parseDecimal, validateName, validateText } from "@/domain/typed-input";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const paddingArbitrary = fc.string({ unit: fc.constantFrom(" ", "\u00a0", "\t"), maxLength: 2 });
const keyboardTextArbitrary = fc.string({
  unit: fc.constantFrom("0", "1", "9", ",", ".", " ", "-", "+", "e", "x", "_", "٣"),
  maxLength: 7,
});

test.each([
  ["2,5", 2.5],
  ["2.5", 2.5],
  [" 2,50 ", 2.5],
  [",5", 0.5],
  ["30", 30],
])("parseDecimal reads %j as %d", (text, value) => {
  expect(parseDecimal(text)).toEqual({ ok: true, value });
});

test.each([
  ["1.000,5", "notANumber"],
  ["1e3", "notANumber"],
  ["2,5 s", "notANumber"],
  ["-2", "notANumber"],
  [",", "notANumber"],
  ["Infinity", "notANumber"],
  ["", "required"],
  ["  ", "required"],
])("parseDecimal refuses %j with %s", (text, code) => {
  expect(parseDecimal(text)).toEqual({ ok: false, failure: { code } });
});

test.each(["1.000", "1,5", "-1", "+1", "1e3", "0x10", "1 000", "٣"])(
  "parseCount refuses %j",
  (text) => {
    expect(parseCount(text)).toEqual({ ok: false, failure: { code: "notAnInteger" } });
  },
);

test("parseCount reads any padded count", () => {
  const property = fc.property(fc.nat(1_000_000), paddingArbitrary, (value, padding) => {
    expect(parseCount(`${padding}${value}${padding}`)).toEqual({ ok: true, value });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("parseDecimal reads any padded decimal with either separator", () => {
  const separatorArbitrary = fc.constantFrom(",", ".");
  const property = fc.property(
    fc.nat(1_000_000_000),
    separatorArbitrary,
    paddingArbitrary,
    (thousandths, separator, padding) => {
      const fraction = String(thousandths % 1000).padStart(3, "0");
      const text = `${padding}${Math.floor(thousandths / 1000)}${separator}${fraction}${padding}`;

      expect(parseDecimal(text)).toEqual({ ok: true, value: thousandths / 1000 });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test("parseCount accepts a text exactly if it consists of digits", () => {
  const property = fc.property(keyboardTextArbitrary, (text) => {
    const characters = text.trim().split("");
    const isDigits = characters.length > 0 && characters.every((item) => "019".includes(item));

    expect(parseCount(text).ok).toBe(isDigits);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("parseDecimal accepts a text exactly if it is digits with at most one separator", () => {
  const property = fc.property(keyboardTextArbitrary, (text) => {
    const characters = text.trim().split("");
    const digitCount = characters.filter((item) => "019".includes(item)).length;
    const separatorCount = characters.filter((item) => ",.".includes(item)).length;
    const hasOtherCharacter = digitCount + separatorCount < characters.length;

    expect(parseDecimal(text).ok).toBe(digitCount > 0 && separatorCount <= 1 && !hasOtherCharacter);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ["another case", "PRESSE Ö"],
  ["other spacing", "  Presse   Ö "],
  ["a decomposed umlaut", "Presse O\u0308"],
])("validateName finds a duplicate in %s", (_, name) => {
  expect(validateName(name, ["Presse Ö"])).toEqual({ code: "duplicateName", name: "Presse Ö" });
});

test.each([
  ["spaces only", "   ", { code: "required" }],
  ["invisible characters only", "\u200b\u2060", { code: "required" }],
  ["60 characters and padding", ` ${"x".repeat(60)} `, null],
  ["61 characters", "x".repeat(61), { code: "textTooLong", maxLength: 60 }],
])("validateName checks a name of %s", (_, name, expected) => {
  expect(validateName(name)).toEqual(expected);
});

test.each([
  [1000, null],
  [1001, { code: "textTooLong", maxLength: 1000 }],
])("validateText checks a text of %d characters", (length, expected) => {
  expect(validateText("x".repeat(length))).toEqual(expected);
});
