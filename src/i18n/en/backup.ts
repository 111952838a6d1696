export const backupTexts = {
  title: "Backup",
  status: {
    never: "No backup yet",
    last: "Last backup: {{date}}, {{time}}",
    reminder: "More than a week of data exists only on this device.",
    action: "Back up",
  },
} as const;
