export const ROLES = ['member', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export type AccountStatus = 'invited' | 'active' | 'deactivated';

export interface Account {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  status: AccountStatus;
  createdAt: string;
}
