// When a call was first entered, whatever edits came after.
export const enteredAt = call => call.firstRecordedAt ?? call.recordedAt;
