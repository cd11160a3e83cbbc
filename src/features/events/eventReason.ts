import type {ListedEvent, ReasonKind} from '../../api/generated';
import type {Reason} from '../../components/events/ReasonLine';

const REASON_BUILDERS: Record<ReasonKind, (name: string) => Reason> = {
  followedDj: name => ({icon: 'account-check', text: `You follow ${name}`}),
  followedBrand: name => ({icon: 'account-check', text: `You follow ${name}`}),
  genre: name => ({icon: 'music-note', text: `Because you like ${name}`}),
  savedDj: name => ({icon: 'bookmark', text: `You saved a night with ${name}`}),
};

export function getEventReason({reason}: ListedEvent): Reason | undefined {
  return reason ? REASON_BUILDERS[reason.kind](reason.name) : undefined;
}
