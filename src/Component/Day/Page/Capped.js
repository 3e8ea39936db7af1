import { useState } from 'react';
import Button from '../../../Control/Button/Button';

const FIRST = 15;
const MORE = 50;

// The head of a list that shares its page with other things, and may run to hundreds of rows.
export default function Capped({ items, first = FIRST, children: renderItem }) {
  const [count, setCount] = useState(first);
  const hidden = items.length - count;
  return (
    <>
      {items.slice(0, count).map(renderItem)}
      {hidden > 0 && (
        <Button
          variant="text"
          icon="chevron-down"
          title={`Show ${Math.min(hidden, MORE)} more`}
          onPress={() => setCount(count + MORE)}
        />
      )}
    </>
  );
}
