export const shellTexts = {
  appName: "Taktlog",
  startFailed: "Taktlog cannot open its data",
  notFound: {
    title: "Nothing here",
    message: "This screen does not exist, or what it showed has been deleted.",
    action: "Go to the machines",
  },
  crash: {
    title: "This screen could not be shown",
    message: "Everything you saved is safe. Please try again.\n\nDetails: {{detail}}",
  },
  storageFull: {
    title: "The device is full",
    message: "You can view everything, but nothing can be saved until you free up some space.",
  },
  unreadable: {
    title_one: "{{count}} record is damaged",
    title_other: "{{count}} records are damaged",
    message: "Left untouched: {{names}}. Everything else works and can be backed up.",
  },
  tabs: {
    machines: "Machines",
    evaluation: "Evaluation",
    breakdowns: "Breakdowns",
    actions: "Actions",
    settings: "Settings",
  },
} as const;
