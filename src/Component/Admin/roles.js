export const ROLE_LABELS = { rep: 'Rep', manager: 'Manager', admin: 'Admin' };
