<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Moderator queue · Ski Buddy</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="colours.css" />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="page.css" />
    <link rel="stylesheet" href="report.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header class="band">
      <div>
        <p class="overline">Ski Buddy</p>
        <h1>Moderator queue</h1>
      </div>
      <button id="sign-out" hidden>Sign out</button>
    </header>

    <main>
      <noscript>This page needs JavaScript.</noscript>

      <section id="sign-in" class="card" aria-labelledby="sign-in-title" hidden>
        <h2 id="sign-in-title">Sign in</h2>
        <form id="email-form" novalidate>
          <label for="email">E-mail address</label>
          <input id="email" type="email" autocomplete="email" aria-describedby="sign-in-problem" />
          <button class="primary">Send me a code</button>
        </form>
        <form id="code-form" novalidate hidden>
          <p id="code-hint" class="soft"></p>
          <label for="code">Code</label>
          <input
            id="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            aria-describedby="code-hint sign-in-problem"
          />
          <button class="primary">Sign in</button>
          <button id="start-over" type="button">Start again</button>
        </form>
        <p id="sign-in-problem" class="problem" role="alert"></p>
      </section>

      <section id="queue" aria-label="Reports" hidden>
        <div id="states" class="row" role="group" aria-label="Which reports">
          <button class="chip" value="open">Open</button>
          <button class="chip" value="actioned">Actioned</button>
          <button class="chip" value="dismissed">Dismissed</button>
        </div>
        <details>
          <summary>Look up a rider</summary>
          <form role="search">
            <label for="query">Name or address</label>
            <input id="query" type="search" required aria-describedby="look-up-problem" />
            <button>Look up</button>
          </form>
          <p id="look-up-problem" class="problem" role="alert"></p>
          <ol id="found"></ol>
        </details>
        <div class="row">
          <p id="summary" class="soft" role="status"></p>
          <button id="refresh">Refresh</button>
        </div>
        <p id="queue-problem" class="problem" role="alert"></p>
        <ol id="reports"></ol>
        <button id="more" hidden>Show more</button>
      </section>
    </main>

    <dialog id="suspension" aria-labelledby="suspension-title" aria-describedby="suspension-effect">
      <form method="dialog">
        <h2 id="suspension-title">Suspend <bdi></bdi>?</h2>
        <p id="suspension-effect">
          They are signed out and hidden from everyone at once. You can undo this, but their open
          requests and the events they host stay cancelled.
        </p>
        <button class="danger" value="yes">Suspend</button>
        <button autofocus>Cancel</button>
      </form>
    </dialog>

    <template id="report">
      <li>
        <article class="card" tabindex="-1">
          <div class="row badges">
            <span class="badge reason" data-part="reason"></span>
            <span class="badge" data-part="state"></span>
            <span class="badge suspended" data-part="standing"></span>
            <time class="soft" data-part="createdAt"></time>
          </div>
          <div>
            <h2><span data-part="subject"></span> <bdi data-part="accused"></bdi></h2>
            <p class="soft" data-part="record"></p>
          </div>
          <dl data-part="evidence"></dl>
          <div class="row" data-part="actions"></div>
          <p class="problem" role="alert" data-part="problem"></p>
          <div role="log" aria-label="What moderators did">
            <ol class="log soft" data-part="log"></ol>
          </div>
        </article>
      </li>
    </template>
  </body>
</html>
