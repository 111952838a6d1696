export const actionsTexts = {
  newAction: "New action",
  action: "Action",
  status: {
    open: "Open",
    in_progress: "In progress",
    done: "Done",
    verified: "Verified",
    ineffective: "Ineffective",
  },
  row: {
    overdue: "{{status}} · overdue",
    measuring: "Done · day {{day}} of {{dayCount}}",
    due: "Due {{date}}",
  },
  list: {
    openCount: "{{count}}\u00A0to do",
    overdueCount: "{{count}}\u00A0overdue",
    measuredCount: "{{count}}\u00A0being measured",
    emptyTitle: "No actions yet",
    emptyMessage:
      "Write down what you will do about a loss. Once it is done, Taktlog measures whether it worked.",
    noMatchTitle: "No actions with this status",
    noMatchMessage: "There are actions with another status.",
    showAll: "Show all actions",
    noMachineMessage: "An action belongs to a machine and one of its loss reasons.",
  },
  form: {
    details: "Details",
    title: "Title",
    titlePlaceholder: "What will be done?",
    inactiveReason: "{{name}} (inactive)",
    noReasons: "This machine has no active loss reason. Add one in its setup.",
    owner: "Owner",
    ownerPlaceholder: "Person or team",
    dueDate: "Due date",
    description: "Description",
    descriptionPlaceholder: "Cause, steps, parts needed",
    statusAndProgress: "Status and progress",
    status: "Status",
    progress: "Progress",
    progressChoices: "Quick choice",
    doneDate: "Done on",
    doneTime: "Done at",
    doneHint:
      "The {{dayCount}} days before this time are compared with the {{dayCount}} days after it.",
    pendingHint: "Once it is done, Taktlog measures for {{dayCount}} days whether it worked.",
    saved: "Action saved",
    unsaved: "Unsaved changes",
  },
  deletion: {
    button: "Delete action",
    title: "Delete this action?",
    message: "“{{title}}” and its results will be deleted. The captured losses stay.",
    done: "Action deleted",
  },
  reopening: {
    button: "Reopen",
    done: "Reopened. Set a new due date and progress.",
  },
  effect: {
    title: "Did it work?",
    day: "Day {{day}} of {{dayCount}}",
    noResult: "No result",
    unit: "{{reasonName}} minutes per hour",
    provisionalUnit: "{{reasonName}} minutes per hour, provisional",
    before: "Before",
    after: "After",
    soFar: "So far",
    rate: "{{value}} min/h",
    capturedHours: "{{hours}} h captured",
    change: "{{change}} ({{before}} before, {{after}} after)",
    rates: "{{before}} before, {{after}} after",
    measuring: "Being measured, day {{day}} of {{dayCount}}",
    provisional: {
      title: "Provisional",
      message:
        "The result is final on {{date}}. A drop of {{reduction}} or more counts as verified.",
    },
    notEnoughData: {
      title: "Not enough data yet",
      message:
        "A comparison needs {{hours}} captured hours before and {{hours}} after. Intervals that you capture later count too.",
    },
    noBaseline: {
      title: "No losses before",
      message:
        "This reason had no losses in the {{dayCount}} days before, so there is nothing to compare. Check the reason and the date.",
    },
    newLosses: {
      title: "The losses began afterwards",
      message:
        "This reason had no losses before, but it has some now. Reopen the action to try again.",
    },
    ineffective: {
      title: "The loss did not drop enough",
      message:
        "It takes a drop of at least {{reduction}}. Reopen the action to try something else.",
    },
  },
  baseline: {
    title: "Starting point",
    noReasonTitle: "Choose a reason",
    noReasonMessage: "You will see how much time it costs now, and the target for this action.",
    lastDays: "Last {{dayCount}} days",
    goal: "Target",
    reduction: "{{reduction}} less",
    noData:
      "Nothing was captured in the last {{dayCount}} days, so there is no starting point yet.",
    noLosses:
      "This reason had no losses in the last {{dayCount}} days, so no drop could be measured.",
  },
  chart: {
    start: "{{dayCount}} days before",
    end: "{{dayCount}} days after",
    done: "Done {{date}}",
    label: "Loss minutes per hour, day by day",
    bar: "24 hours from {{start}}: {{value}}",
    notCaptured: "not captured",
  },
  earlier: {
    title: "Earlier results",
    result: "{{status}} · done {{date}}",
  },
} as const;
