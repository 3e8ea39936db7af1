import { useContext } from 'react';
import Shell from './Shell';

export default function useGoBack() {
  return useContext(Shell).goBack;
}
