export const shellTexts = {
  tabs: {
    machines: "Machines",
    evaluation: "Evaluation",
    breakdowns: "Breakdowns",
    actions: "Actions",
    settings: "Settings",
  },
} as const;
