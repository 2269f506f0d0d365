<h2>What is stored</h2>
<p>
  Your e-mail address, birth date, profile, photos, free days, trips, requests, messages, rides,
  events, blocks, reports and purchases. They are used to run Ski Buddy and for nothing else. The
  app has no adverts and no tracking.
</p>
<h2>What other riders see</h2>
<p>
  Your name, age, photos, profile, free days and trips. Never your address or birth date. With
  “Women only” or “Nobody” under “Who can ask me”, the riders whom that shuts out do not find you or
  your days.
</p>
<h2>Location</h2>
<p>
  You are off the map until you choose otherwise. If you share, your position is blurred by about
  500 m as it arrives, and the exact one is never stored. The phone app draws its map with tiles
  from Mapbox, which sees the area that you look at.
</p>
<h2>Reports</h2>
<p>
  A report gives moderators a copy of what was reported, with the notes, rides and messages around
  it.
</p>
<h2>Your choices</h2>
<p>
  In Settings you can change your profile, switch mails off, download your data and
  <a href="deletion">delete your account</a>.
</p>
