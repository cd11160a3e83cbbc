{% extends "layouts/page.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block head %}{% endblock %}
{% block content %}
<article class="prose">
  <h1>Privacy Policy</h1>
  <p>Setlight keeps what it needs to show you the right nights. It shows no ads, sells no data and doesn’t track you across other apps.</p>

  <h2>What we collect</h2>
  <ul>
    <li><strong>Contact info.</strong> Your email address, to sign you in and send the emails you have switched on, and your name if you give one.</li>
    <li><strong>Location.</strong> Your home city. If you set it with “Use my location”, also your position, rounded to about a kilometre. Your exact position stays on your phone, where it centres the map and gives distances.</li>
    <li><strong>Usage.</strong> Your genres, follows and saved events, which shape your feed and For You, and your notifications, reports and blocks. Recent searches are saved only on your phone.</li>
    <li><strong>Your content.</strong> The clips, tracks, mixes, photos, flyers, events, brands and listing links you add, and the evidence for a claim. We remove location data from photos and videos.</li>
    <li><strong>Identifiers.</strong> An account ID, a random ID for each installation so that notifications reach it, and Apple’s ID and token for you if you sign in with Apple. Your IP address is used to limit abuse and can appear in server logs.</li>
    <li><strong>Crash reports.</strong> If the app fails, it sends the error, phone model and system version to Firebase Crashlytics, a Google service.</li>
  </ul>

  <h2>Who can see it</h2>
  <ul>
    <li>DJ pages, brands, clips and published events are public, also on the web.</li>
    <li>Your email address, position, follows and saved events are not public. Pages show only a follower count.</li>
    <li>Moderators see your claims and reports, and who sent them. Evidence is deleted 30 days after the decision.</li>
    <li>Anyone who has your private calendar link can read your saved events. You can switch the link off in your profile.</li>
    <li>Our email provider delivers our emails. Maps are drawn by Apple on iPhone and by Google on Android. Ticket sellers and mix sites that you open have their own policies.</li>
  </ul>

  <h2>Deleting your data</h2>
  <p>Delete your account in the app under Profile, or <a href="/delete-account">on this site</a>. That page lists what is removed and what stays.</p>

  <h2>Your rights</h2>
  <p>To get a copy of your data, correct it or object to its use, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>. You can also complain to your data protection authority.</p>
</article>
{% endblock %}
