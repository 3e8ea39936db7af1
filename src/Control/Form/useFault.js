import { createContext, useContext, useEffect, useRef } from 'react';
import { focusField } from './focus';
import { Reveal } from '../Layout/Scroller';

// How often the form has been submitted.
export const Submits = createContext(0);

// The effects of one submit run in the order of the page, so the first to ask is the topmost field.
let taken = false;

// After a submit, the first field with an `error` is scrolled to and takes the focus.
// Returns the ref for the field's outer view. `input` is that of its TextInput, if it has one.
export default function useFault(error, input) {
  const submits = useContext(Submits);
  const reveal = useContext(Reveal);
  const view = useRef(null);
  const seen = useRef(submits);
  useEffect(() => {
    const submitted = submits > seen.current;
    seen.current = submits;
    if (!submitted || !error || taken) return;
    taken = true;
    Promise.resolve().then(() => (taken = false));
    reveal(view.current);
    if (input) input.current.focus();
    else focusField(view.current);
  });
  return view;
}
