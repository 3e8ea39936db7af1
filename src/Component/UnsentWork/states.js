export const STATES = {
  waiting: { label: 'Waiting', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  discarded: { label: 'Discarded', tone: 'danger' },
  returned: { label: 'The rep is back', tone: 'neutral' },
};
