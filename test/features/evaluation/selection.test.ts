import { parseSelection } from "@/features/evaluation/selection";

const TODAY = "2027-01-12";

test.each(["2027-02-30", "tomorrow", "0001-01-01", "2027-01-13"])(
  "parseSelection replaces the day %s with today",
  (day) => {
    expect(parseSelection({ day }, TODAY, []).day).toBe(TODAY);
  },
);

test("parseSelection defaults unknown params to the week's trend without a filter", () => {
  const params = { view: "pie", periodKind: ["day", "year"], productId: "deleted" };

  expect(parseSelection(params, TODAY, ["bracket"])).toMatchObject({
    view: "trend",
    period: { kind: "week", firstDay: "2027-01-11" },
    filter: { productId: undefined },
  });
});
