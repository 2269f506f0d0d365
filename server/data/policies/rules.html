<p>
  Ski Buddy is for finding someone to ski or snowboard with. By using it you accept these rules.
</p>
<ul>
  <li>Be 18 or over, and be yourself: your own photos, age and gender.</li>
  <li>Take no for an answer. Do not come back under another address after a block.</li>
  <li>
    No harassment, threats, hate, sexual content or violence, in any name, photo, note or message.
  </li>
  <li>No adverts, paid guiding or scams, and no collecting of other riders' details.</li>
  <li>Turn up, or call the ride off in time.</li>
</ul>
<p>
  Objectionable content and abusive riders are not tolerated. Block and Report are on every profile,
  message and event. A moderator reads each report, and can hide content, warn or suspend. You are
  told when that happens to you, and can object.
</p>
<p>
  Nobody checks a rider's identity or ability. Meet in public, tell a friend, and judge the mountain
  for yourself.
</p>
