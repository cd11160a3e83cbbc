<ul>
  <li><strong>Removed at once:</strong> your email address, position, follows, saved events, notifications, clips, tracks, mixes, linked sites, claims and their evidence, brands and draft events.</li>
  <li><strong>Your DJ page</strong> goes back to unclaimed, without your bio and photo. Its gigs stay.</li>
  <li><strong>What stays,</strong> no longer linked to you: events you published, with their flyers, venues you added, reports you sent and moderators’ decisions.</li>
</ul>
