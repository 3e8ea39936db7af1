import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '../../../Control/Button/Button';

// Opens when tapped, or when one of its `fields` gets a line, and then stays open.
export default function Folded({ title, fields, children }) {
  const filled = useWatch({ name: fields }).some(lines => lines.length > 0);
  const [open, setOpen] = useState(filled);
  if (filled && !open) setOpen(true);
  return open ? (
    children
  ) : (
    <Button
      variant="secondary"
      icon="plus"
      title={title}
      onPress={() => setOpen(true)}
    />
  );
}
