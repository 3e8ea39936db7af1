import { QuestionHost } from './questions';
import SheetFrame from './SheetFrame';

export default function Sheet({ visible = true, ...frame }) {
  return visible ? <SheetFrame {...frame} overlay={<QuestionHost />} /> : null;
}
