import {StyleSheet, View} from 'react-native';
import type {ContentReview} from '../../api/generated';
import {useContentReview} from '../../api/moderation';
import {AppText, ListGroup, ListRow, SectionHeader} from '../../components';
import {
  CONTENT_TYPES,
  REPORT_REASON_LABELS,
} from '../../components/safety/safetyText';
import {spacing} from '../../theme';
import {
  formatRelativeTime,
  joinDetails,
  useNow,
  type RootScreenProps,
} from '../../utils';
import {AccountSection} from './components/AccountSection';
import {ContentCard} from './components/ContentCard';
import {ContentDecision} from './components/ContentDecision';
import {ReviewImage, ReviewVideo} from './components/ReviewMedia';
import {ReviewScreen} from './components/ReviewScreen';
import {createRevocation} from './moderatorActions';

export function ContentReviewScreen({
  route,
  navigation,
}: RootScreenProps<'ContentReview'>) {
  const {targetType, targetId} = route.params;
  const contentQuery = useContentReview(route.params);
  const openPublicPage = {
    // A clip plays on this screen.
    clip: undefined,
    dj: () => navigation.navigate('DjProfile', {djId: targetId}),
    event: () => navigation.navigate('EventDetail', {eventId: targetId}),
    brand: () => navigation.navigate('BrandProfile', {brandId: targetId}),
  }[targetType];

  return (
    <ReviewScreen
      title={`Review ${CONTENT_TYPES[targetType].noun}`}
      query={contentQuery}
      renderDecision={(content, startAction) => (
        <ContentDecision
          content={content}
          size="large"
          onAction={startAction}
        />
      )}>
      {(content, startAction) => (
        <>
          <View style={styles.content}>
            <ContentCard
              content={content}
              onPress={content.isRemoved ? undefined : openPublicPage}>
              {content.text ? <AppText>{content.text}</AppText> : null}
            </ContentCard>
            <ContentMedia content={content} />
          </View>
          {content.reportCount > 0 && <ReportList content={content} />}
          {content.owner && (
            <AccountSection
              title="Posted by"
              account={content.owner}
              revocation={
                targetType === 'dj'
                  ? createRevocation(targetId, content.name)
                  : undefined
              }
              onAction={startAction}
            />
          )}
        </>
      )}
    </ReviewScreen>
  );
}

function ContentMedia({content}: {content: ContentReview}) {
  const {videoUrl, imageUrl, name} = content;
  if (videoUrl) {
    return <ReviewVideo url={videoUrl} posterUrl={imageUrl} />;
  }
  return imageUrl ? (
    <ReviewImage url={imageUrl} label={`Image of ${name}`} />
  ) : null;
}

function ReportList({
  content: {latestReports, reportCount},
}: {
  content: ContentReview;
}) {
  const now = useNow();
  const isTruncated = reportCount > latestReports.length;
  return (
    <>
      <SectionHeader
        title={joinDetails('Reports', String(reportCount))}
        detail={isTruncated ? `Latest ${latestReports.length}` : undefined}
      />
      <ListGroup>
        {latestReports.map(report => (
          <ListRow
            key={report.id}
            title={REPORT_REASON_LABELS[report.reason]}
            subtitle={joinDetails(
              formatRelativeTime(report.createdAt, now),
              report.details,
            )}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, marginTop: spacing.sm},
});
