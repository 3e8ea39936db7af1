import { useWide } from '../../Themes/theme';
import Spreadsheet from './Spreadsheet';

export default function useSpreadsheet() {
  return useWide() ? Spreadsheet : null;
}
