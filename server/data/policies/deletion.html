<p>
  Open <a href="/app/settings/delete">Settings, then Delete account</a>, on your phone or in this
  browser. If you cannot sign in, write to us from your account's address.
</p>
<p>
  Your profile, photos, location, free days and trips go at once. Your rides and the events that you
  host are called off.
</p>
<h2>What stays</h2>
<ul>
  <li>Messages that you sent, shown as from “Deleted user”.</li>
  <li>
    Reports about you, until a moderator has dealt with them. Their copies of your name and photos
    go within 30 days.
  </li>
  <li>
    For a year, a scrambled form of your address. It carries blocks by and against you, a suspension
    and the used trial over to a new account.
  </li>
</ul>
