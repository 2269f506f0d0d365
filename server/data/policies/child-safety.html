<p>Ski Buddy is for adults. Someone who gives an age under 18 gets no account.</p>
<p>
  Sexual abuse or exploitation of children is forbidden in every form, including grooming and any
  image or text that sexualises a child. We remove such content, suspend the account and report it
  to the authorities as the law requires.
</p>
<p>
  If a rider seems to be under 18, or a child seems to be at risk, report them in the app as “Under
  18” or “Unsafe behaviour”. Moderators are alerted at once. If a child is in danger now, call the
  police.
</p>
