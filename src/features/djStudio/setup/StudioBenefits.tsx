import {IconTile, ListGroup, ListRow, SectionHeader} from '../../../components';

const BENEFITS = [
  {
    icon: 'movie-open-outline',
    title: 'Post highlights',
    subtitle: 'Your next gig shows under every clip.',
  },
  {
    icon: 'calendar-star',
    title: 'Keep your gigs current',
    subtitle: 'Join lineups or import your dates.',
  },
  {
    icon: 'music-note',
    title: 'Let fans hear you',
    subtitle: 'Your tracks play on your events.',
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
