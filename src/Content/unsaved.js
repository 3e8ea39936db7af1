// What the open screens have not saved. Signing out closes them without a navigation that they could stop.
const notes = new Set();

// Returns the function that takes the note back.
export function noteUnsaved(message) {
  const note = { message };
  notes.add(note);
  return () => {
    notes.delete(note);
  };
}

export const unsavedMessage = () => [...notes].pop()?.message;
