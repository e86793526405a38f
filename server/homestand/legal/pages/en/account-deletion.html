<h1>Delete your account</h1>
<h2>In the app</h2>
<ol>
  <li>Open Homestand and tap the account button at the top right.</li>
  <li>
    Tap <strong>Delete account</strong> and confirm. It takes effect at once and cannot be undone.
  </li>
</ol>
<h2>Without the app</h2>
<p>
  Write to <a href="mailto:$contact_email">$contact_email</a> from the address that you sign in
  with. We reply to confirm that the request is yours, then delete the account.
</p>
<h2>What is deleted</h2>
<p>
  Your profile, diary, photos, check-ins, achievements, Swap listings and comments, blocks, alert
  settings and sign-in tokens. Your chat messages are replaced with “deleted”. You can use the same
  email for a new account. Each phone that is still signed in erases its copy of your diary the next time the app is online.
</p>
<h2>What is kept</h2>
<p>
  If the account is suspended, we keep a keyed hash of its email until the suspension ends, so that
  a new account does not end it early. If you had Pro, we keep the store's transaction number, plan and dates, no longer linked to you, so that you can restore the purchase on a new account.
</p>
<h2>Cancel Pro separately</h2>
<p>
  Deleting your account does not cancel a subscription. Cancel it in the App Store,
  or you will keep being charged.
</p>
