import { useContext } from 'react';
import Covered from './Covered';
import { QuestionHost } from './questions';
import SheetFrame from './SheetFrame';

export default function Sheet({ visible = true, ...frame }) {
  // The browser's Forward can cover a screen while its sheet is open.
  const covered = useContext(Covered);
  return visible && !covered ? (
    <SheetFrame {...frame} overlay={<QuestionHost />} />
  ) : null;
}
