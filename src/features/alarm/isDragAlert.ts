import type { Alert } from '@core/alarms/alert';

export function isDragAlert({ kind }: Alert): boolean {
  return kind === 'drag' || kind === 'drag_warning';
}
