import { toast } from '../../Control/toast';

export const showFailure = error => toast(error.message, { tone: 'danger' });
