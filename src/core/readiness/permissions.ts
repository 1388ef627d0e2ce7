import { REQUIRED_CHECKS, type DeviceCheck, type DeviceCheckResults } from './deviceChecks';

export type PermissionId = 'location' | 'notifications' | 'batteryExemption';

/** A permission that is requested on first start. */
export interface Permission {
  id: PermissionId;
  /** In the order in which the system lets them be requested. */
  checks: readonly DeviceCheck[];
  isGranted: boolean;
}

/** Includes the battery exemption only on a platform that reports it. */
export function listPermissions(results: DeviceCheckResults): Permission[] {
  function createPermission(id: PermissionId, checks: readonly DeviceCheck[]): Permission {
    return { id, checks, isGranted: checks.every((check) => results[check] === true) };
  }

  const permissions = [
    createPermission('location', REQUIRED_CHECKS),
    createPermission('notifications', ['notifications']),
  ];
  if (results.batteryExemption === undefined) return permissions;
  return [...permissions, createPermission('batteryExemption', ['batteryExemption'])];
}
