export const ROLES = ['manager', 'internal', 'external'];

export const isManager = (user) => user.role === 'manager';

export const isProvider = (user) => user.role === 'external';

export const mayDrawParts = (user, order) => !isProvider(user) || order.parts_allowed;
