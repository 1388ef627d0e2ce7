import type { PlacementErrors, PlacementForm } from '@core/anchor/placement';

export interface PlacementFieldsProps {
  placement: PlacementForm;
  errors: PlacementErrors;
  onChange: (patch: Partial<PlacementForm>) => void;
}
