import type {VideoProps} from '../../services/video';
import {useServices} from '../../services/ServicesProvider';

export function Video(props: VideoProps) {
  const services = useServices();
  return <services.Video {...props} />;
}
