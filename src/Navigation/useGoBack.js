import { useContext } from 'react';
import Shell from '../Content/Shell';

export default function useGoBack() {
  return useContext(Shell).goBack;
}
