import { useContext } from 'react';
import Covered from '../Layout/Covered';
import { QuestionHost } from './questions';
import SheetFrame from './SheetFrame';

export default function Sheet({ visible = true, ...frame }) {
  // It steps aside for a screen that opens over its own, such as the sign-in, and comes back after.
  const covered = useContext(Covered);
  return visible && !covered ? (
    <SheetFrame {...frame} overlay={<QuestionHost />} />
  ) : null;
}
