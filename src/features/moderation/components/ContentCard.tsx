import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ContentReview} from '../../../api/generated';
import {AppText, Avatar, Card, ListRow} from '../../../components';
import {CONTENT_TYPES} from '../../../components/safety/safetyText';
import {formatCount, joinDetails} from '../../../utils';

type ContentCardProps = {
  content: ContentReview;
  onPress?: () => void;
  children?: ReactNode;
};

export function ContentCard({content, onPress, children}: ContentCardProps) {
  const {targetType, targetId, name, reportCount} = content;
  return (
    <Card testID={`content-${targetId}`} style={styles.card}>
      <ListRow
        isFlush
        title={<AppText variant="heading">{name}</AppText>}
        subtitle={joinDetails(
          CONTENT_TYPES[targetType].label,
          content.isRemoved
            ? 'Removed'
            : formatCount(reportCount, 'open report'),
        )}
        leading={
          <Avatar
            id={targetId}
            name={name}
            url={content.imageUrl}
            size={48}
            shape={targetType === 'dj' ? 'circle' : 'rounded'}
          />
        }
        onPress={onPress}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 6, paddingHorizontal: 14},
});
