<h1>Terms of Use</h1>
<p>
  By using Homestand you agree to these terms. If you are under 18, read them with a parent or
  guardian first.
</p>
<h2>An unofficial app</h2>
<p>
  Homestand is a fan app with no link to the league or its clubs. Game data comes from the league's
  official website and can be late or wrong. The league's own records prevail.
</p>
<h2>Your account and content</h2>
<p>
  You sign in with a code sent to your email. Keep that mailbox and the codes to yourself. What you
  write and upload stays yours. You let us store it, and show your community posts to other fans.
  Post only what you have the right to share.
</p>
<h2>Community rules</h2>
<ul>
  <li>No abuse of people, threats, slurs, sexual content or harassment.</li>
  <li>No gambling, scams or spam.</li>
  <li>Swap is for trading merchandise. Tickets, buying and selling are not allowed.</li>
</ul>
<p>
  Posts are checked automatically, and you can report a post or block its author. Moderators may
  hide content and suspend accounts that break these rules. A swap is an arrangement between fans:
  we are not a party to it and do not guarantee it.
</p>
<h2>Homestand Pro</h2>
<p>
  Pro is a monthly or yearly subscription billed by your app store at the price shown before you
  buy. It renews until you cancel it in the store's subscription settings. The 7-day free trial
  applies once, to your first yearly plan, and becomes a paid plan unless you cancel at least 24
  hours before it ends. The store handles refunds. When Pro ends, your diary entries and photos
  stay.
</p>
<h2>Availability and changes</h2>
<p>
  The service may be interrupted or changed. Changes to these terms are published on this page. The
  laws of Taiwan apply, and nothing here limits your rights as a consumer.
</p>
<h2>Contact</h2>
<p>
  Send questions, appeals and rights complaints to
  <a href="mailto:$contact_email">$contact_email</a>.
</p>
