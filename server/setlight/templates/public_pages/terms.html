{% extends "layouts/page.html" %}
{% block title %}Terms{% endblock %}
{% block head %}{% endblock %}
{% block content %}
<article class="prose">
  <h1>Terms</h1>
  <p>Setlight helps you follow DJs and find the nights they play. By signing in you accept these terms and the <a href="/privacy">Privacy Policy</a>.</p>

  <h2>Your account</h2>
  <p>You must be at least 16. Anyone who can read your email can sign in as you, so keep it secure. You can <a href="/delete-account">delete your account</a> at any time.</p>

  <h2>Tickets and listings</h2>
  <p>Setlight sells no tickets. The Tickets button opens the seller’s own site, and payments, refunds and entry are between you and the seller or venue. Listings come from promoters, DJs and the sites they link, so times and lineups can be wrong or change.</p>

  <h2>What you post</h2>
  <p>Your clips, tracks, flyers, photos and text stay yours. You allow us to store them, convert them and show them in the app and on Setlight’s public pages. Post only what you have the right to post, and respect a venue’s rules on filming.</p>

  <h2>What isn’t allowed</h2>
  <p>We don’t tolerate objectionable content or abusive behaviour. That includes:</p>
  <ul>
    <li>Harassment, threats, hate, sexual content and anything illegal.</li>
    <li>Claiming a DJ page that isn’t yours, or posing as another promoter.</li>
    <li>Fake events, misleading ticket links and spam.</li>
    <li>Other people’s music, artwork or private details without their permission.</li>
  </ul>

  <h2>Reports and moderation</h2>
  <p>You can report content and block accounts in the app. Moderators can remove content and suspend accounts that break these terms. To dispute a decision, or to tell us about a copyright problem, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>

  <h2>The service</h2>
  <p>Setlight is free and provided as it is. As far as the law allows, we aren’t liable for events, outside sites or interruptions. Nothing here limits the rights that the law gives you as a consumer.</p>
</article>
{% endblock %}
