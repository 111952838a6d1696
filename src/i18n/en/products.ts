export const productsTexts = {
  title: "Products",
  add: "Add product",
  edit: "Edit product",
  search: "Search products",
  emptyTitle: "No products",
  emptyMessage:
    "This machine counts every piece at {{seconds}} s. Add products only if they run at different cycle times.",
  defaultCycle: "Intervals without a product use the machine’s {{seconds}} s per piece.",
  current: "Current",
  deleteTitle: "Delete {{name}}?",
  deleteMessage: "It can no longer be chosen when capturing.",
  deleteUsedMessage:
    "Intervals were captured with it, so it stays in the history as inactive. You can reactivate it at any time.",
  deleted: "{{name}} deleted",
  deactivated: "{{name}} is now inactive",
  correction: {
    title: "Cycle time from {{previous}} s to {{next}} s",
    scope: "Applies",
    fromNow: "From now on",
    fromDate: "From a date",
    fromNowHint:
      "For a real change in speed. Intervals that are already captured keep their cycle time and OEE.",
    fromDateHint: "For a value that was wrong. Captured intervals are recalculated.",
    withoutProductHint: "Intervals with a product keep that product’s cycle time.",
    calculating: "Calculating",
    saving: "Updating intervals",
    oeeBefore: "OEE before",
    oeeAfter: "OEE after",
    noIntervals: "No captured interval changes from this day on.",
  },
} as const;
