import {IconTile, ListGroup, ListRow, SectionHeader} from '../../../components';

const BENEFITS = [
  {
    icon: 'movie-open-outline',
    title: 'Post highlights',
    subtitle: 'Followers see your next gig under every clip.',
  },
  {
    icon: 'calendar-star',
    title: 'Keep your gigs current',
    subtitle: 'Join lineups, or import them from your listings.',
  },
  {
    icon: 'music-note',
    title: 'Let fans hear you',
    subtitle: 'Your tracks play on every event you’re on.',
  },
] as const;

export function StudioBenefits() {
  return (
    <>
      <SectionHeader title="With your page" />
      <ListGroup dividerInset={66}>
        {BENEFITS.map(({icon, ...text}) => (
          <ListRow
            key={icon}
            leading={<IconTile icon={icon} tone="accent" />}
            {...text}
          />
        ))}
      </ListGroup>
    </>
  );
}
