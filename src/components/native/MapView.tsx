import type {MapProps} from '../../services/map';
import {useServices} from '../../services/ServicesProvider';

export function MapView(props: MapProps) {
  const services = useServices();
  return <services.Map {...props} />;
}
