import { englishTexts } from "@/i18n/english-texts";
import { germanTexts } from "@/i18n/german-texts";
import { getTranslator } from "@/i18n/translator";

function listPlaceholders(texts: object, keyPrefix = ""): string[] {
  return Object.entries(texts).flatMap(([key, value]: [string, unknown]) => {
    if (typeof value === "object" && value !== null)
      return listPlaceholders(value, `${keyPrefix}${key}.`);
    const placeholders = new Set(String(value).match(/{{[^}]+}}/g));
    // A singular text may spell out its count.
    if (key.endsWith("_one")) placeholders.delete("{{count}}");
    return [...placeholders].map((placeholder) => `${keyPrefix}${key} ${placeholder}`);
  });
}

test("each German text has the placeholders of its English text", () => {
  expect(new Set(listPlaceholders(germanTexts))).toEqual(new Set(listPlaceholders(englishTexts)));
});

test("getTranslator leaves interpolated values unescaped", () => {
  expect(getTranslator("en")("common.about", { subject: "Öl & <Fett>" })).toBe("About Öl & <Fett>");
});

describe("without Intl.PluralRules, as on Hermes", () => {
  beforeEach(() => {
    jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
      throw new TypeError("Intl.PluralRules is not a constructor");
    });
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [0, "0 von 0 Intervallen erfasst"],
    [1, "0 von 1 Intervall erfasst"],
    [5, "0 von 5 Intervallen erfasst"],
  ])("a count of %p selects %p", (count, expected) => {
    expect(getTranslator("de")("common.coverage", { captured: 0, count })).toBe(expected);
  });
});
