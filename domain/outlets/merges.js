// The ids under which an outlet's calls, audits and sales are stored: its own, and its merged duplicates'.
export const historyIds = outlet => [outlet.id, ...(outlet.mergedIds ?? [])];
