import type {GradientProps} from '../../services/gradient';
import {useServices} from '../../services/ServicesProvider';

export function Gradient(props: GradientProps) {
  const services = useServices();
  return <services.Gradient {...props} />;
}
