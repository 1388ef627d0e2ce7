import { formatPosition } from '@core/units/angle';
import { useServices, useServiceState } from '@state/servicesContext';
import { Row } from '@ui/components/Row';
import { Screen } from '@ui/components/Screen';

export function WatchScreen() {
  const fix = useServiceState(useServices().position.store, (state) => state.fix);
  return (
    <Screen isTab title="Watch">
      <Row icon="crosshairs-gps" title={fix ? formatPosition(fix) : 'Waiting for GPS'} />
    </Screen>
  );
}
