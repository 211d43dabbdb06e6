export const STAFF_ROLES = ['admin', 'optometrist'];
export const MEMBER_ROLES = [...STAFF_ROLES, 'patient'];
