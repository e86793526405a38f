<h1>Privacy Policy</h1>
<p>
  You can follow games and keep a diary without an account. A guest's diary stays on the phone.
  Homestand has no ad network and no analytics trackers, and we do not sell your data.
</p>
<h2>What we keep, and why</h2>
<ul>
  <li>
    <strong>Account:</strong> your email, display name, favorite team and language, to sign you in
    and send the right alerts.
  </li>
  <li>
    <strong>Diary:</strong> your entries and photos, to back them up. Other fans cannot see them.
    Location and camera details are removed from every photo.
  </li>
  <li>
    <strong>Check-ins:</strong> your position at the moment you check in, to confirm that you are at
    the ballpark. The app never reads it in the background.
  </li>
  <li>
    <strong>Community:</strong> your posts, Swap listings, reports and blocks. Anyone using the app
    can see your posts, with your display name and favorite team.
  </li>
  <li>
    <strong>Notifications:</strong> your alert settings and your phone's push token, if you turn on
    alerts or a live activity.
  </li>
  <li>
    <strong>Purchases:</strong> the store's transaction number, your plan and its dates. We never
    see your payment details.
  </li>
  <li>
    <strong>Abuse prevention:</strong> keyed hashes of your email and network address, for less than
    a day, to limit sign-in attempts.
  </li>
</ul>
<h2>Who else handles it</h2>
<p>
  Our hosting, file storage and email providers process data on our behalf, possibly outside Taiwan.
  Apple and Google deliver notifications and handle purchases. We disclose data to anyone else only
  when the law requires it.
</p>
<h2>Your rights</h2>
<p>
  We keep your data until you remove it or <a href="account-deletion">delete your account</a>. To
  see, copy or correct your data, or to have us stop using it, write to
  <a href="mailto:$contact_email">$contact_email</a>. You can withdraw the location, camera and
  notification permissions in your phone's settings; only the feature that needs one stops working.
</p>
